import { randomUUID } from 'node:crypto';

import type { CheckIn, History } from '@/types/api';

import { requireConsentedClient, requireReadableClientId } from '../access';
import {
  applyLatestWrite,
  assertPlausibleClock,
  countWrite,
  listEntries,
  parseEmotion,
  parseIntensity,
  selectPage,
} from '../entries';
import { ApiError, type Routes } from '../messages';
import type { Transaction } from '../state';
import { formatUtcTimestamp, getLocalDay } from '../time';
import {
  parseDay,
  parseFields,
  parseMatch,
  parseOptionalText,
  parseTimestamp,
} from '../validation';

type CheckInFields = Omit<CheckIn, 'id' | 'createdAt'>;

export function parseCheckIn(body: unknown): CheckInFields {
  return parseFields(body, {
    day: parseDay,
    emotion: parseEmotion,
    intensity: parseIntensity,
    note: (value) => parseOptionalText(value, 500),
    updatedAt: parseTimestamp,
  });
}

export function upsertCheckIn(
  { state, now }: Transaction,
  clientId: string,
  fields: CheckInFields,
): CheckIn {
  const storedRow = state.checkIns.find(
    (row) => row.clientId === clientId && row.entry.day === fields.day,
  );
  if (storedRow) return applyLatestWrite(state, storedRow, fields);
  const checkIn = { ...fields, id: randomUUID(), createdAt: formatUtcTimestamp(now) };
  state.checkIns.push({ clientId, entry: checkIn, writeNumber: countWrite(state) });
  return checkIn;
}

export const checkInRoutes: Routes = {
  'PUT /checkins/today': (context) => {
    const client = requireConsentedClient(context);
    const fields = parseCheckIn(context.body);
    if (fields.day !== getLocalDay(fields.updatedAt)) throw new ApiError('day_mismatch');
    assertPlausibleClock(context, client.id, fields.updatedAt);
    return { status: 200, body: upsertCheckIn(context, client.id, fields) };
  },

  'GET /checkins': (context) => {
    const checkIns = listEntries(context.state.checkIns, requireReadableClientId(context));
    return { status: 200, body: selectPage(checkIns, context.query) };
  },

  'GET /history': (context) => {
    const clientId = requireReadableClientId(context);
    const { month } = parseFields(context.query, {
      month: (value) => parseMatch(value, /^\d{4}-(0[1-9]|1[0-2])$/),
    });
    const isInMonth = ({ day }: { day: string }) => day.startsWith(month);
    const history: History = {
      checkIns: listEntries(context.state.checkIns, clientId).filter(isInMonth),
      thoughtLogs: listEntries(context.state.thoughtLogs, clientId).filter(isInMonth),
    };
    return { status: 200, body: history };
  },
};
