/** The browser's own date or time input, in the sheet that iOS uses. */
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { PickerSheet } from '@/components/date-time-picker/picker-sheet';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/adapters';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Like the native pickers, replaces only the date or only the time of `value`. */
function applyInput(value: Date, mode: DateTimePickerProps['mode'], input: string): Date {
  const getPart = (part: typeof mode): string =>
    part === mode ? input : dayjs(value).format(INPUT_FORMATS[part]);
  return dayjs(`${getPart('date')}T${getPart('time')}`).toDate();
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, maximumDate } = props;
  const theme = useTheme();
  return (
    <PickerSheet
      {...props}
      renderInput={(selectedValue, onChange) => (
        <input
          key={mode}
          type={mode}
          aria-label={title}
          defaultValue={dayjs(selectedValue).format(INPUT_FORMATS[mode])}
          max={
            mode === 'date' && maximumDate
              ? dayjs(maximumDate).format(INPUT_FORMATS.date)
              : undefined
          }
          onChange={({ target }) => {
            if (target.value && target.validity.valid)
              onChange(applyInput(selectedValue, mode, target.value));
          }}
          style={{
            fontFamily: TYPOGRAPHY.heading.fontFamily,
            fontSize: TYPOGRAPHY.heading.fontSize,
            padding: SPACING.lg,
            borderRadius: RADIUS.input,
            border: `1px solid ${theme.inputBorder}`,
            color: theme.text,
            background: theme.surface,
            colorScheme: 'light dark',
          }}
        />
      )}
    />
  );
}
