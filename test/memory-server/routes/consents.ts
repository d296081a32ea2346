import type { AcceptedConsent, ConsentText } from '@/types/api';

import { requireRole, requireSession } from '../access';
import { deleteClient, hasAnyConsent, hasCurrentConsent, serializeAccount } from '../accounts';
import { ApiError, NO_CONTENT, type RequestContext, type Routes } from '../messages';
import type { State } from '../state';
import { formatUtcTimestamp } from '../time';
import { parseFields, parseString } from '../validation';

function getCurrentConsent({ state, headers }: RequestContext): ConsentText {
  const language = headers['accept-language']?.startsWith('en') ? 'en' : 'pt-BR';
  return { version: state.currentConsent.version, text: state.currentConsent.texts[language] };
}

export function listAcceptedConsents(state: State, clientId: string): AcceptedConsent[] {
  return state.consents
    .filter((consent) => consent.clientId === clientId)
    .map(({ version, text, acceptedAt }) => ({
      version,
      text,
      acceptedAt: formatUtcTimestamp(acceptedAt),
    }))
    .reverse();
}

export const consentRoutes: Routes = {
  'GET /consents/current': (context) => {
    requireRole(context, 'client');
    return { status: 200, body: getCurrentConsent(context) };
  },

  'GET /consents': (context) => ({
    status: 200,
    body: { items: listAcceptedConsents(context.state, requireRole(context, 'client').id) },
  }),

  'POST /consents': (context) => {
    const { state, now } = context;
    const client = requireRole(context, 'client');
    const { version } = parseFields(context.body, { version: parseString });
    if (version !== state.currentConsent.version) throw new ApiError('consent_outdated');
    if (!hasCurrentConsent(state, client.id)) {
      state.consents.push({ ...getCurrentConsent(context), clientId: client.id, acceptedAt: now });
    }
    return { status: 201, body: serializeAccount(state, client) };
  },

  'POST /consents/decline': (context) => {
    const { state } = context;
    const client = requireRole(context, 'client');
    const session = requireSession(context);
    state.sessions = state.sessions.filter((row) => row !== session);
    if (!hasAnyConsent(state, client.id)) deleteClient(state, client.id);
    return NO_CONTENT;
  },
};
