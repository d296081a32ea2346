import type { ClientSummary } from '@/types/api';

import { requireRole, requireUser } from '../access';
import { getLinkStatus, hasCurrentConsent } from '../accounts';
import { listEntries } from '../entries';
import { ApiError, NO_CONTENT, type RequestContext, type Routes } from '../messages';
import type { CareLinkRow, State } from '../state';
import { formatUtcTimestamp, getUtcOffsetMinutes } from '../time';
import { parseAlias, parseFields } from '../validation';

function summarizeJournal(state: State, link: CareLinkRow) {
  const rows = [...state.checkIns, ...state.thoughtLogs].filter(
    (row) => row.clientId === link.clientId,
  );
  const latestTimestamp = rows
    .map(({ entry }) => ('occurredAt' in entry ? entry.occurredAt : entry.updatedAt))
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);
  return {
    lastCheckInDay: listEntries(state.checkIns, link.clientId)[0]?.day ?? null,
    awaitingConsent: !hasCurrentConsent(state, link.clientId),
    newEntryCount: rows.filter((row) => row.writeNumber > link.viewedWriteCount).length,
    utcOffsetMinutes: latestTimestamp ? getUtcOffsetMinutes(latestTimestamp) : null,
  };
}

function serializeClient(state: State, link: CareLinkRow): ClientSummary {
  return {
    linkId: link.id,
    clientId: link.clientId,
    alias: link.alias,
    status: getLinkStatus(link),
    createdAt: formatUtcTimestamp(link.createdAt),
    endedAt: link.endedAt === null ? null : formatUtcTimestamp(link.endedAt),
    ...(link.endedAt === null
      ? summarizeJournal(state, link)
      : { lastCheckInDay: null, awaitingConsent: false, newEntryCount: 0, utcOffsetMinutes: null }),
  };
}

function getOwnLink({ state, pathParameter }: RequestContext, userId: string): CareLinkRow {
  const link = state.careLinks.find(({ id }) => id === pathParameter);
  if (!link || ![link.clientId, link.psychologistId].includes(userId)) {
    throw new ApiError('not_found');
  }
  return link;
}

function requireActiveLink(context: RequestContext): CareLinkRow {
  const link = getOwnLink(context, requireRole(context, 'psychologist').id);
  if (link.endedAt !== null) throw new ApiError('not_found');
  return link;
}

export const careLinkRoutes: Routes = {
  'GET /clients': (context) => {
    const psychologist = requireRole(context, 'psychologist');
    const items = context.state.careLinks
      .filter((link) => link.psychologistId === psychologist.id)
      .map((link) => serializeClient(context.state, link))
      .reverse();
    return { status: 200, body: { items } };
  },

  'PATCH /links/{id}': (context) => {
    const link = requireActiveLink(context);
    link.alias = parseFields(context.body, { alias: parseAlias }).alias;
    return { status: 200, body: { alias: link.alias } };
  },

  'POST /links/{id}/viewed': (context) => {
    requireActiveLink(context).viewedWriteCount = context.state.writeCount;
    return NO_CONTENT;
  },

  'POST /links/{id}/end': (context) => {
    getOwnLink(context, requireUser(context).id).endedAt ??= context.now;
    return NO_CONTENT;
  },
};
