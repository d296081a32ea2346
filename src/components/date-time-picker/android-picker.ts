import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/adapters';

/**
 * Opens the system dialog once. The library's component opens it again whenever a callback prop
 * changes, so any render of the parent would reset or reopen it.
 */
export function AndroidPicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const getOptions = useEffectEvent(() => ({ value, maximumDate }));
  const reportResult = useEffectEvent((date?: Date) => (date ? onConfirm(date) : onCancel()));

  useEffect(() => {
    let isOpen = true;
    const handleClose = (date?: Date): void => {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    };
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}
