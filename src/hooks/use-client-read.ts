/** What follows a psychologist's read of a client's journal. */
import { useEffect } from 'react';

import { toApiError } from '@/services/api-error';
import { baseApi } from '@/store/api/base-api';
import { useMarkLinkViewedMutation } from '@/store/api/links';

import { useIsConcealed } from './use-is-concealed';
import { useAppDispatch } from './use-store';

/** A denied read means that the link ended. The refetched client list then closes the journal. */
export function useLinkCheckOnDenial(error: unknown): void {
  const dispatch = useAppDispatch();
  const isDenied = error !== undefined && toApiError(error).code === 'access_denied';
  useEffect(() => {
    if (isDenied) dispatch(baseApi.util.invalidateTags(['Clients']));
  }, [dispatch, isDenied]);
}

interface JournalRead {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
}

/**
 * Marks the link viewed after each successful read, which includes the refetch for an entry that
 * arrives while the journal is open. Entries that failed to load still count as new.
 */
export function useClientRead(
  linkId: string,
  { error, isFetching, fulfilledTimeStamp }: JournalRead,
): void {
  const [markLinkViewed] = useMarkLinkViewedMutation();
  const isConcealed = useIsConcealed();
  const shownAt = error || isFetching || isConcealed ? undefined : fulfilledTimeStamp;
  useLinkCheckOnDenial(error);
  useEffect(() => {
    if (shownAt !== undefined) void markLinkViewed(linkId);
  }, [markLinkViewed, linkId, shownAt]);
}
