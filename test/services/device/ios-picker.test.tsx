import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { IosPicker } from '@/components/date-time-picker/ios-picker';
import { initializeTranslations } from '@/locales/i18n';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const SELECTED_DATE = new Date('2027-01-31T20:00');

function openPickerAndSelect() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <IosPicker mode="time" title="Time" value={new Date('2027-01-31T21:00')} {...callbacks} />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, SELECTED_DATE);
  return callbacks;
}

beforeAll(initializeTranslations);

test('Done reports the selection once', () => {
  const { onConfirm } = openPickerAndSelect();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('Cancel discards the selection', () => {
  const { onConfirm, onCancel } = openPickerAndSelect();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
