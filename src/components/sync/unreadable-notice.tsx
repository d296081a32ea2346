import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { discardUnreadableEntries } from '@/store/outbox';
import { getCheckInDay } from '@/store/outbox/items';
import { selectUnreadableKeys } from '@/store/outbox/slice';

/** Reports unsent entries whose records are corrupt. A record's name is all that is known of it. */
export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatDate = useDateFormat();
  const keys = useAppSelector(selectUnreadableKeys);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runRequest, isRunning, error } = useRequest();
  if (keys.length === 0) return null;

  const count = keys.length;
  const days = keys.flatMap((key) => getCheckInDay(key) ?? []).sort();
  const logCount = count - days.length;
  const entries = [
    ...days.map((day) => t('sync.unreadable.checkIn', { date: formatDate(day, 'dayMonth') })),
    ...(logCount > 0 ? [t('history.cell.thoughtLogs', { count: logCount })] : []),
  ].join(', ');

  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title={t('sync.unreadable.title', { count })}
        message={t('sync.unreadable.message', { count, entries })}
      >
        <Button
          variant="surface"
          size="compact"
          label={t('sync.refusal.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      {isConfirming && (
        <Dialog
          title={t('sync.discard.entryTitle')}
          message={t('sync.discard.entryMessage')}
          error={error ? t('sync.actionFailed') : undefined}
          actions={[
            {
              label: t('sync.discard.entryConfirm'),
              variant: 'danger',
              busy: isRunning,
              onPress: () => void runRequest(() => dispatch(discardUnreadableEntries())),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
