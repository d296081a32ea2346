import { useEffect } from 'react';

import { useMarkLinkViewedMutation } from '@/store/api/links';

import { useIsConcealed } from './use-is-concealed';

interface JournalQuery {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
}

/**
 * Marks the link viewed after each successful read, which includes the refetch for an entry that
 * arrives while the journal is open. Entries that failed to load still count as new.
 */
export function useViewedMarker(
  linkId: string,
  { error, isFetching, fulfilledTimeStamp }: JournalQuery,
): void {
  const [markLinkViewed] = useMarkLinkViewedMutation();
  const isConcealed = useIsConcealed();
  const shownAt = error || isFetching || isConcealed ? undefined : fulfilledTimeStamp;
  useEffect(() => {
    if (shownAt !== undefined) void markLinkViewed(linkId);
  }, [markLinkViewed, linkId, shownAt]);
}
