import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { useAdapters } from '@/hooks/use-adapters';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReminderControls } from '@/hooks/use-reminder';
import { useRequest } from '@/hooks/use-request';

/** Explains a reminder that lacks notification permission. Otherwise it renders nothing. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useAdapters();
  const { status, errorMessage, turnOff } = useReminderControls();
  const { runRequest, error } = useRequest();
  const isPaused = status === 'paused';
  useAnnouncement(status === 'denied' ? t('reminder.denied') : undefined);
  if (status === 'on' || status === 'off') return null;

  return (
    <>
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={isPaused ? t('reminder.withdrawnTitle') : undefined}
        message={t(isPaused ? 'reminder.withdrawn' : 'reminder.denied')}
      >
        <Button
          variant="surface"
          size="compact"
          label={t('reminder.openSettings')}
          onPress={() => void runRequest(() => reminderScheduler.openSystemSettings())}
        />
        {isPaused && (
          <Button variant="text" size="compact" label={t('reminder.turnOff')} onPress={turnOff} />
        )}
      </Notice>
      <FieldError message={error ? t('errors.unknown') : errorMessage} />
    </>
  );
}
