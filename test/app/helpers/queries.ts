import {FlashList} from '@shopify/flash-list';
import {screen, waitFor} from '@testing-library/react-native';
import {device} from './renderApp';

export function findSignInButton() {
  return screen.findByRole('button', {name: 'Sign in'});
}

/** Reads the list's `data`, because it mounts only the rows near the viewport. */
export function getListRowCount(): number {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

/** Waits until `getItems` returns exactly one item, and returns that item. */
export function waitForSingleItem<Item>(getItems: () => Item[] | Promise<Item[]>) {
  return waitFor(async () => {
    const items = await getItems();
    expect(items).toHaveLength(1);
    return items[0];
  });
}

export function waitForSharedFile() {
  return waitForSingleItem(() => device.fileClient.sharedFiles);
}
