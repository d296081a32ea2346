import type { EmotionRating, ThoughtLog } from '@/types/api';

import { requireConsentedClient, requireReadableClientId } from '../access';
import {
  applyLatestWrite,
  assertPlausibleClock,
  CLOCK_TOLERANCE_MS,
  countWrite,
  listEntries,
  parseEmotion,
  parseIntensity,
  selectPage,
} from '../entries';
import { ApiError, NO_CONTENT, type RequestContext, type Routes } from '../messages';
import type { EntryRow, State, Transaction } from '../state';
import { formatUtcTimestamp, getLocalDay } from '../time';
import {
  assertValid,
  FieldError,
  parseBoolean,
  parseFields,
  parseOptionalText,
  parseRequiredText,
  parseTimestamp,
  parseUuid,
} from '../validation';

type ThoughtLogFields = Omit<ThoughtLog, 'createdAt'>;

const MAX_TEXT_LENGTH = 2000;
const parseRequiredAnswer = (value: unknown) => parseRequiredText(value, MAX_TEXT_LENGTH);
const parseOptionalAnswer = (value: unknown) => parseOptionalText(value, MAX_TEXT_LENGTH);

function parseEmotionRatings(value: unknown): EmotionRating[] {
  assertValid(value, Array.isArray(value));
  if (value.length === 0) throw new FieldError('required');
  const ratings = value.map((rating) => ({
    emotion: parseEmotion(rating?.emotion),
    intensity: parseIntensity(rating?.intensity),
  }));
  if (new Set(ratings.map(({ emotion }) => emotion)).size < ratings.length) {
    throw new FieldError('duplicate');
  }
  return ratings;
}

export function parseThoughtLog(body: unknown): ThoughtLogFields {
  const fields = parseFields(body, {
    id: parseUuid,
    occurredAt: parseTimestamp,
    situation: parseRequiredAnswer,
    automaticThought: parseRequiredAnswer,
    emotions: parseEmotionRatings,
    bodyReactions: (value) => parseOptionalAnswer(value) ?? '',
    behaviour: (value) => parseOptionalAnswer(value) ?? '',
    restructured: parseBoolean,
    evidenceFor: parseOptionalAnswer,
    evidenceAgainst: parseOptionalAnswer,
    alternativeReading: parseOptionalAnswer,
    flaggedForSession: (value) => parseBoolean(value ?? false),
    updatedAt: (value) => formatUtcTimestamp(Date.parse(parseTimestamp(value))),
  });
  if (fields.restructured && fields.alternativeReading === null) {
    throw new ApiError('validation_failed', { fields: { alternativeReading: 'required' } });
  }
  return { ...fields, day: getLocalDay(fields.occurredAt) };
}

export function insertThoughtLog(
  { state, now }: Transaction,
  clientId: string,
  fields: ThoughtLogFields,
): ThoughtLog {
  const thoughtLog = { ...fields, createdAt: formatUtcTimestamp(now) };
  state.thoughtLogs.push({ clientId, entry: thoughtLog, writeNumber: countWrite(state) });
  return thoughtLog;
}

function isDeleted(state: State, clientId: string, id: string): boolean {
  return state.thoughtLogTombstones.some((row) => row.clientId === clientId && row.id === id);
}

function parseWrite(context: RequestContext, clientId: string): ThoughtLogFields {
  const fields = parseThoughtLog(context.body);
  assertPlausibleClock(context, clientId, fields.updatedAt);
  if (Date.parse(fields.occurredAt) > context.now + CLOCK_TOLERANCE_MS) {
    throw new ApiError('validation_failed', { fields: { occurredAt: 'in_future' } });
  }
  if (isDeleted(context.state, clientId, fields.id)) throw new ApiError('thought_log_deleted');
  return fields;
}

function getOwnRow(context: RequestContext, clientId: string): EntryRow<ThoughtLog> {
  const row = context.state.thoughtLogs.find(({ entry }) => entry.id === context.pathParameter);
  if (row?.clientId !== clientId) throw new ApiError('not_found');
  return row;
}

export const thoughtLogRoutes: Routes = {
  'GET /thoughtlogs': (context) => {
    const thoughtLogs = listEntries(context.state.thoughtLogs, requireReadableClientId(context));
    return { status: 200, body: selectPage(thoughtLogs, context.query) };
  },

  'GET /thoughtlogs/{id}': (context) => ({
    status: 200,
    body: getOwnRow(context, requireReadableClientId(context)).entry,
  }),

  'POST /thoughtlogs': (context) => {
    const client = requireConsentedClient(context);
    const fields = parseWrite(context, client.id);
    const row = context.state.thoughtLogs.find(({ entry }) => entry.id === fields.id);
    if (!row) return { status: 201, body: insertThoughtLog(context, client.id, fields) };
    if (row.clientId !== client.id) throw new ApiError('access_denied');
    return { status: 200, body: applyLatestWrite(context.state, row, fields) };
  },

  'PUT /thoughtlogs/{id}': (context) => {
    const client = requireConsentedClient(context);
    const fields = parseWrite(context, client.id);
    if (fields.id !== context.pathParameter) {
      throw new ApiError('validation_failed', { fields: { id: 'invalid' } });
    }
    return {
      status: 200,
      body: applyLatestWrite(context.state, getOwnRow(context, client.id), fields),
    };
  },

  'DELETE /thoughtlogs/{id}': (context) => {
    const { state, pathParameter: id } = context;
    const clientId = requireConsentedClient(context).id;
    state.thoughtLogs = state.thoughtLogs.filter(
      (row) => row.clientId !== clientId || row.entry.id !== id,
    );
    // An unknown id gets a tombstone too: the request that creates it may still be in flight.
    if (!isDeleted(state, clientId, id)) state.thoughtLogTombstones.push({ id, clientId });
    return NO_CONTENT;
  },
};
