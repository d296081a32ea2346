import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useIsSyncDelayed } from '@/hooks/use-is-sync-delayed';
import type { SyncState } from '@/store/journal';

/** Marks an entry that the server does not have. A quick online save shows nothing. */
export function SyncBadge({ sync }: { sync: SyncState }): ReactNode {
  const { t } = useTranslation();
  const isDelayed = useIsSyncDelayed(sync);
  if (sync.status === 'refused') {
    return <Badge tone="error" icon="alert-circle-outline" label={t('sync.refused')} />;
  }
  if (!isDelayed) return null;
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('sync.pending')} />;
}
