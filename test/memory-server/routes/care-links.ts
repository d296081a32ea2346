import type { ClientSummary } from '@/types/api';

import { requireRole, requireUser } from '../access';
import { getLinkStatus, hasCurrentConsent } from '../accounts';
import { countWrite, listEntries } from '../entries';
import { ApiError, NO_CONTENT, type RequestContext, type Routes } from '../messages';
import type { CareLinkRow, State } from '../state';
import { formatUtcTimestamp, getUtcOffsetMinutes } from '../time';
import { parseAlias, parseFields } from '../validation';

/** Returns the rows that `link` gives access to, latest write first. */
function listVisibleRows(state: State, link: CareLinkRow) {
  return [...state.checkIns, ...state.thoughtLogs]
    .filter((row) => row.clientId === link.clientId && link.endedAt === null)
    .sort((first, second) => second.writeNumber - first.writeNumber);
}

function getLatestWriteNumber(state: State, link: CareLinkRow): number {
  return Math.max(link.writeNumber, listVisibleRows(state, link)[0]?.writeNumber ?? 0);
}

function summarizeJournal(state: State, link: CareLinkRow) {
  const rows = listVisibleRows(state, link);
  const [latestTimestamp] = rows.map(({ entry }) =>
    'occurredAt' in entry ? entry.occurredAt : entry.updatedAt,
  );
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
    const { state } = context;
    const items = state.careLinks
      .filter((link) => link.psychologistId === psychologist.id)
      .sort(
        (first, second) =>
          Number(second.endedAt === null) - Number(first.endedAt === null) ||
          getLatestWriteNumber(state, second) - getLatestWriteNumber(state, first),
      )
      .map((link) => serializeClient(state, link));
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
    const link = getOwnLink(context, requireUser(context).id);
    if (link.endedAt === null) {
      link.endedAt = context.now;
      link.writeNumber = countWrite(context.state);
    }
    return NO_CONTENT;
  },
};
