/** Keeps a psychologist's cached queries current. Events carry no data, only what to refetch. */
import { openLiveConnection } from '@/services/live-connection';
import type { LiveEvent } from '@/types/api';

import { baseApi } from './api/base-api';
import { clientJournalApi, evictClientJournal } from './api/client-journal';
import { markLinksEnded } from './api/clients';
import { refreshSession, selectToken } from './session';
import type { AppThunk } from './types';

function applyLiveEvent({ resource, clientId }: LiveEvent): AppThunk<undefined> {
  return (dispatch) => {
    if (resource === 'link_ended') {
      dispatch(markLinksEnded((row) => row.clientId === clientId));
      dispatch(evictClientJournal((id) => id === clientId));
    }
    // After `link_ended`, this also covers a response that was in flight during the eviction.
    if (resource === 'journal' || resource === 'link_ended') {
      dispatch(clientJournalApi.util.invalidateTags([{ type: 'Journal', id: clientId }]));
    }
    dispatch(baseApi.util.invalidateTags([resource === 'invitations' ? 'Invitations' : 'Clients']));
  };
}

/** Opens the socket and returns the function that closes it. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { apiBaseUrl }) =>
    openLiveConnection({
      apiBaseUrl,
      getToken: () => selectToken(getState()),
      onConnect() {
        // The server does not replay the events that it sent while the socket was closed.
        dispatch(baseApi.util.invalidateTags(['Clients', 'Invitations']));
        dispatch(clientJournalApi.util.invalidateTags(['Journal']));
      },
      onEvent: (event) => dispatch(applyLiveEvent(event)),
      // The refresh gets a 401, which signs the user out with an explanation.
      onSessionExpired: () => void dispatch(refreshSession()),
    });
}
