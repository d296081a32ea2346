import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useReminderControls } from '@/hooks/use-reminder';

import { PermissionNotice } from './permission-notice';
import { ReminderTimePicker } from './reminder-time-picker';

/** The reminder's group in Settings. The switch is on only while notifications can arrive. */
export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { status, time, isBusy, errorMessage, turnOn, turnOff, changeTime } = useReminderControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListGroup title={t('reminder.title')}>
        <SwitchRow
          icon="notifications-outline"
          label={t('reminder.toggle')}
          value={status === 'on'}
          disabled={isBusy}
          onValueChange={(isOn) => (isOn ? turnOn(time) : turnOff())}
        />
        <ListRow
          icon="time-outline"
          label={t('reminder.time')}
          trailing={
            <Text variant="bodyBold" color={status === 'on' ? 'primary' : 'textSecondary'}>
              {time}
            </Text>
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
      <PermissionNotice />
      {isPickerOpen && (
        <ReminderTimePicker
          time={time}
          onConfirm={changeTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
