import { expect } from '@playwright/test';

import type { CheckInInput } from '@/types/api';

import type { Api, User } from './support/api';
import {
  ANY_STRING,
  ANY_UTC_TIMESTAMP,
  expectError,
  expectFieldErrors,
  expectResponse,
} from './support/expectations';
import {
  createCheckInInput,
  getFutureTimestamp,
  SAVED_AT,
  SAVED_EARLIER_AT,
  SAVED_LATER_AT,
  UNUSUAL_TEXT,
} from './support/inputs';
import { describeContract } from './support/servers';

const LONGEST_NOTE = `${'a'.repeat(499)}🙂`;

const INVALID_FIELDS = [
  { name: 'an unknown emotion', field: 'emotion', value: 'fear', reason: 'invalid' },
  { name: 'a missing intensity', field: 'intensity', value: undefined, reason: 'required' },
  { name: 'intensity 6', field: 'intensity', value: 6, reason: 'invalid' },
  {
    name: 'a note of 501 code points',
    field: 'note',
    value: `${LONGEST_NOTE}a`,
    reason: 'too_long',
  },
  { name: 'a note with NUL', field: 'note', value: 'a\0', reason: 'invalid' },
  { name: 'an impossible day', field: 'day', value: '2026-02-30', reason: 'invalid' },
  {
    name: 'a time with no offset',
    field: 'updatedAt',
    value: '2026-01-31T22:30:00',
    reason: 'invalid',
  },
];

const LOSING_TIMESTAMPS = {
  'an earlier updatedAt': SAVED_EARLIER_AT,
  'an equal updatedAt': SAVED_AT,
  'an earlier instant with a later clock time': '2026-01-31T23:00:00.000-02:00',
};

function saveCheckIn(api: Api, client: User, fields?: Partial<CheckInInput>) {
  return api.send(client, 'PUT /checkins/today', createCheckInInput(fields));
}

describeContract((test) => {
  test('a check-in keeps its day, UTC offset, milliseconds and text', async ({ api }) => {
    const input = createCheckInInput({ note: UNUSUAL_TEXT });

    const response = await saveCheckIn(api, await api.createClient(), input);

    expectResponse(response, 200, { ...input, id: ANY_STRING, createdAt: ANY_UTC_TIMESTAMP });
  });

  test('updatedAt comes back with milliseconds and a numeric offset', async ({ api }) => {
    const client = await api.createClient();

    const response = await saveCheckIn(api, client, { updatedAt: '2026-01-31T22:30:00Z' });

    expect(response.body.updatedAt).toBe('2026-01-31T22:30:00.000+00:00');
  });

  test('a later updatedAt replaces the check-in of that day', async ({ api }) => {
    const client = await api.createClient();
    const original = (await saveCheckIn(api, client)).body;
    const changes = {
      emotion: 'joy',
      intensity: 2,
      note: null,
      updatedAt: SAVED_LATER_AT,
    } as const;

    const response = await saveCheckIn(api, client, changes);

    expectResponse(response, 200, { ...original, ...changes });
    expect((await api.send(client, 'GET /checkins')).body.items).toEqual([response.body]);
  });

  for (const [name, updatedAt] of Object.entries(LOSING_TIMESTAMPS)) {
    test(`${name} loses to the stored check-in`, async ({ api }) => {
      const client = await api.createClient();
      const stored = (await saveCheckIn(api, client)).body;

      const response = await saveCheckIn(api, client, { emotion: 'joy', updatedAt });

      expectResponse(response, 200, stored);
    });
  }

  test('a blank note is null', async ({ api }) => {
    const response = await saveCheckIn(api, await api.createClient(), { note: ' \n' });

    expect(response).toMatchObject({ status: 200, body: { note: null } });
  });

  test('a note may have 500 code points', async ({ api }) => {
    const response = await saveCheckIn(api, await api.createClient(), { note: LONGEST_NOTE });

    expect(response).toMatchObject({ status: 200, body: { note: LONGEST_NOTE } });
  });

  for (const { name, field, value, reason } of INVALID_FIELDS) {
    test(`${name} is ${reason}`, async ({ api }) => {
      const response = await saveCheckIn(api, await api.createClient(), { [field]: value });

      expectFieldErrors(response, { [field]: reason });
    });
  }

  test('a day other than the local date of updatedAt is day_mismatch', async ({ api }) => {
    const response = await saveCheckIn(api, await api.createClient(), { day: '2026-02-01' });

    expectError(response, 422, 'day_mismatch');
  });

  test('updatedAt over an hour ahead is clock_skew, with the server time', async ({ api }) => {
    const client = await api.createClient();

    const accepted = await saveCheckIn(api, client, { updatedAt: getFutureTimestamp(55) });
    const refused = await saveCheckIn(api, client, { updatedAt: getFutureTimestamp(65) });

    expect(accepted.status).toBe(200);
    expectResponse(refused, 422, {
      code: 'clock_skew',
      message: ANY_STRING,
      serverTime: ANY_UTC_TIMESTAMP,
    });
  });

  test('updatedAt over an hour before the first consent is clock_skew', async ({ api }) => {
    const client = await api.createClient();

    const accepted = await saveCheckIn(api, client, { updatedAt: '2025-01-01T08:00:00.000-03:00' });
    const refused = await saveCheckIn(api, client, { updatedAt: '2025-01-01T07:59:59.999-03:00' });

    expect(accepted.status).toBe(200);
    expect(refused).toMatchObject({ status: 422, body: { code: 'clock_skew' } });
  });
});
