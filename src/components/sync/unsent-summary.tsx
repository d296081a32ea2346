import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { useIsSyncDelayed } from '@/hooks/use-is-sync-delayed';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnsentEntries } from '@/store/unsent-entries';

/** Leads to the unsent entries, unless the only one is today's check-in, which has its own badge. */
export function UnsentSummary({ today }: { today: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = useAppSelector(selectUnsentEntries);
  const firstOtherEntry = entries.find(
    ({ change }) => change.type !== 'saveCheckIn' || change.checkIn.day !== today,
  );
  const isDelayed = useIsSyncDelayed(firstOtherEntry?.sync);
  const isRefused = firstOtherEntry?.sync.status === 'refused';
  if (!isRefused && !isDelayed) return null;

  const status = isRefused ? 'refused' : 'pending';
  const count = entries.filter(({ sync }) => sync.status === status).length;
  return (
    <ActionCard
      title={t(`sync.summary.${status}`, { count })}
      description={t(`sync.summary.${status}Description`)}
      leading={
        isRefused ? (
          <Avatar icon="alert-circle-outline" tone="error" />
        ) : (
          <Avatar icon="cloud-upload-outline" tone="warning" />
        )
      }
      onPress={() => router.navigate('/unsent')}
    />
  );
}
