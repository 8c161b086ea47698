import {fireEvent, screen} from '@testing-library/react-native';
import {TAB_ROLE} from '../../../src/components/controls/Touchable';

type Name = string | RegExp;

/** Waits until the control exists and is enabled. */
async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: Name) => pressControl(TAB_ROLE, name);
export const pressRadio = (name: Name) => pressControl('radio', name);
export const pressSwitch = (name: Name) => pressControl('switch', name);

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
