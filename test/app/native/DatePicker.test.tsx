import './nativeLibraryMocks';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {DatePicker} from '../../../src/platform/native/DatePicker';
import {logError} from '../../../src/utils/logError';

jest.mock('../../../src/utils/logError');

const props = {
  value: '2024-03-01',
  accessibilityLabel: 'Install date',
  locale: 'hi',
  colorScheme: 'dark',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};
const initialTimeMs = new Date(2024, 2, 1, 12).getTime();
const dayBoundaries = [
  ['00:00', new Date(2025, 0, 5, 0, 0).getTime()],
  ['23:59', new Date(2025, 0, 5, 23, 59).getTime()],
];

if (Platform.OS === 'ios') {
  it('renders inline with the date, locale and colour scheme', () => {
    render(<DatePicker {...props} />);

    expect(screen.getByLabelText('Install date').props).toMatchObject({
      displayIOS: 'inline',
      date: initialTimeMs,
      locale: 'hi',
      themeVariant: 'dark',
    });
  });

  it.each(dayBoundaries)('reports the local date at %s and stays open', (_time, timestamp) => {
    render(<DatePicker {...props} />);

    fireEvent(screen.getByLabelText('Install date'), 'change', {nativeEvent: {timestamp}});

    expect(props.onChange.mock.calls).toEqual([['2025-01-05']]);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  const dialogModule = NativeModules.RNCDatePicker;

  function renderDialog() {
    const dialog = {};
    dialogModule.open.mockReturnValueOnce(
      new Promise((resolve, reject) => Object.assign(dialog, {resolve, reject})),
    );
    render(<DatePicker {...props} />);
    return dialog;
  }

  it('opens the dialog once, also when the parent renders again', () => {
    renderDialog();

    screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);

    expect(dialogModule.open.mock.calls).toMatchObject([[{value: initialTimeMs}]]);
  });

  it.each(dayBoundaries)('reports the local date at %s and closes', async (_time, timestamp) => {
    const dialog = renderDialog();

    await act(async () => dialog.resolve({action: 'dateSetAction', timestamp}));

    expect(props.onChange.mock.calls).toEqual([['2025-01-05']]);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports no date when the dialog is cancelled', async () => {
    const dialog = renderDialog();

    await act(async () => dialog.resolve({action: 'dismissedAction'}));

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('logs the error and closes when the dialog fails to open', async () => {
    const dialog = renderDialog();
    const error = new Error('E_NO_ACTIVITY');

    await act(async () => dialog.reject(error));

    expect(logError).toHaveBeenCalledWith('DateTimePickerAndroid.open failed', error);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    renderDialog();
    dialogModule.dismiss.mockClear();

    screen.unmount();

    expect(dialogModule.dismiss).toHaveBeenCalledTimes(1);
  });
}
