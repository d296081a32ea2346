import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidPicker } from '@/components/date-time-picker/android-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-01-31T20:00');

function createProps() {
  const value = new Date();
  return { mode: 'time', title: 'Time', value, onConfirm: jest.fn(), onCancel: jest.fn() };
}

function openPicker() {
  const props = createProps();
  const view = render(<AndroidPicker {...props} />);
  return { ...view, props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('confirming reports the selection once', () => {
  const { props, dialog } = openPicker();

  dialog.onValueChange({}, SELECTED_DATE);
  dialog.onDismiss();

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  expect(props.onCancel).not.toHaveBeenCalled();
});

test.each(['onDismiss', 'onError'])('%s cancels without a selection', (callbackName) => {
  const { props, dialog } = openPicker();

  dialog[callbackName](new Error('No activity'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('new props do not reopen the dialog, and receive its result', () => {
  const { rerender, dialog } = openPicker();
  const newProps = createProps();

  rerender(<AndroidPicker {...newProps} />);
  dialog.onValueChange({}, SELECTED_DATE);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(newProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('unmounting closes the dialog without reporting a result', () => {
  const { unmount, props, dialog } = openPicker();

  unmount();
  dialog.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});
