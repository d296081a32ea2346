import { useEffect, useState } from 'react';

import type { SyncState } from '@/store/journal';
import { selectBackoff } from '@/store/outbox/slice';
import { selectIsOnline } from '@/store/session';

import { useAppSelector } from './use-store';

const GRACE_PERIOD_MS = 1500;

/** Whether to show "Pending sync". It stays false during a quick online save. */
export function useIsSyncDelayed(sync: SyncState | undefined): boolean {
  const queuedAt = sync?.status === 'pending' ? sync.queuedAt : null;
  const isStalled = useAppSelector((state) => !selectIsOnline(state) || !!selectBackoff(state));
  const [overdueQueuedAt, setOverdueQueuedAt] = useState<string | null>(null);

  useEffect(() => {
    if (!queuedAt) return;
    const remainingMs = GRACE_PERIOD_MS - Math.abs(Date.now() - Date.parse(queuedAt));
    const timer = setTimeout(() => setOverdueQueuedAt(queuedAt), Math.max(remainingMs, 0));
    return () => clearTimeout(timer);
  }, [queuedAt]);

  return queuedAt !== null && (isStalled || overdueQueuedAt === queuedAt);
}
