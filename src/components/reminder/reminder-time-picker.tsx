import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/days';
import { useAdapters } from '@/hooks/use-adapters';

interface ReminderTimePickerProps {
  /** `HH:mm`. */
  time: string;
  onConfirm: (time: string) => void;
  /** Called once, after a confirmation too. */
  onClose: () => void;
}

/** The platform's time picker. It is open while it is mounted. */
export function ReminderTimePicker({
  time,
  onConfirm,
  onClose,
}: ReminderTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  return (
    <DateTimePicker
      mode="time"
      title={t('reminder.pickerTitle')}
      value={dayjs(`${getToday()}T${time}`).toDate()}
      onConfirm={(date) => {
        onClose();
        onConfirm(dayjs(date).format('HH:mm'));
      }}
      onCancel={onClose}
    />
  );
}
