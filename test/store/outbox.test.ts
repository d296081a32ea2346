import { randomUUID } from 'node:crypto';

import { selectCheckIns, selectThoughtLogs } from '@/store/journal/selectors';
import { deleteThoughtLog, selectUnsentCount, syncOutbox } from '@/store/outbox';
import { selectBackoff } from '@/store/outbox/slice';
import { acceptConsent, selectAccessLevel } from '@/store/session';
import { waitUntilIdle } from '@test/helpers/test-phone';
import type { FaultInjector } from '@test/memory-server/faults';

import { arrangeClient, reconnect, submitCheckIn, submitThoughtLog } from './fixtures';

const TRANSIENT_FAULTS: [string, (faults: FaultInjector) => void][] = [
  ['a lost request', (faults) => faults.dropRequest()],
  ['a lost response', (faults) => faults.dropResponse()],
  ['a Wi-Fi login page', (faults) => faults.respondWithHtml()],
  ['foreign JSON', (faults) => faults.respondWith({ status: 200, body: { login: true } })],
  ["a proxy's 403", (faults) => faults.respondWith({ status: 403, body: 'Forbidden' })],
  ['a 503', (faults) => faults.respondWithError('service_unavailable')],
  ['a 429', (faults) => faults.respondWithError('rate_limited')],
];

describe.each(TRANSIENT_FAULTS)('after %s', (_name, injectFault) => {
  it('the entry stays pending', async () => {
    const { phone } = await arrangeClient();
    injectFault(phone.faults);

    await submitThoughtLog(phone);

    expect(phone.select(selectThoughtLogs)).toMatchObject([{ sync: { status: 'pending' } }]);
  });

  it('the next attempt leaves one row', async () => {
    const { server, client, phone } = await arrangeClient();
    injectFault(phone.faults);
    await submitThoughtLog(phone);

    await phone.runThunk(syncOutbox());

    expect(server.getThoughtLogs(client)).toHaveLength(1);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });
});

describe('the outbox', () => {
  it('makes one row when Save is tapped twice', async () => {
    const { server, client, phone } = await arrangeClient();
    const id = randomUUID();

    await Promise.all([submitThoughtLog(phone, { id }), submitThoughtLog(phone, { id })]);

    expect(server.getThoughtLogs(client)).toHaveLength(1);
  });

  it('sends an edit that was made while the earlier version was in flight', async () => {
    const { server, client, phone } = await arrangeClient();
    const firstResponse = phone.faults.holdResponse();
    const id = await submitThoughtLog(phone, { situation: 'first' });
    await submitThoughtLog(phone, { id, situation: 'second' });

    firstResponse.release();
    await waitUntilIdle();

    expect(server.getThoughtLogs(client)).toMatchObject([{ situation: 'second' }]);
  });

  it('deletes a log whose creation was committed but never confirmed', async () => {
    const { server, client, phone } = await arrangeClient();
    phone.faults.dropResponse();
    const id = await submitThoughtLog(phone);

    await phone.runThunk(deleteThoughtLog(id));

    expect(server.getThoughtLogs(client)).toEqual([]);
  });

  it('hides a log at once when it is deleted offline', async () => {
    const { phone } = await arrangeClient();
    const id = await submitThoughtLog(phone);
    phone.disconnect();

    await phone.runThunk(deleteThoughtLog(id));

    expect(phone.select(selectThoughtLogs)).toEqual([]);
  });

  it('sends its entries after the process was killed', async () => {
    const { server, client, phone } = await arrangeClient();
    phone.faults.dropRequest();
    await submitCheckIn(phone);

    await phone.launchApp();

    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  it('sends the other entries when one keeps failing with a 5xx', async () => {
    const { server, client, phone } = await arrangeClient();
    phone.faults.respondWithError('service_unavailable', { path: '/thoughtlogs', count: Infinity });
    await submitThoughtLog(phone);
    await submitCheckIn(phone);

    await phone.runThunk(syncOutbox());

    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  it('pauses at a 401 and resumes at sign-in', async () => {
    const { server, client, phone } = await arrangeClient();
    server.expireSessions(client);
    await submitCheckIn(phone);
    const levelAfterRefusal = phone.select(selectAccessLevel);

    await phone.signInAs(client);

    expect(levelAfterRefusal).toBe('signedOut');
    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  it('pauses for a new consent version and resumes once it is accepted', async () => {
    const { server, phone } = await arrangeClient();
    server.publishConsent('2');
    await submitCheckIn(phone);
    const levelAfterRefusal = phone.select(selectAccessLevel);

    await phone.runThunk(acceptConsent('2'));

    expect(levelAfterRefusal).toBe('consentRequired');
    expect(phone.select(selectCheckIns)).toMatchObject([{ sync: { status: 'synced' } }]);
  });
});

describe('the retry delay', () => {
  it('doubles from two seconds up to five minutes, less up to half in jitter', async () => {
    const { phone } = await arrangeClient();
    phone.disconnect();
    await submitCheckIn(phone);

    for (const ceilingSeconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
      const delayMs = phone.select(selectBackoff)?.delayMs;
      expect(delayMs).toBeGreaterThanOrEqual(ceilingSeconds * 500);
      expect(delayMs).toBeLessThanOrEqual(ceilingSeconds * 1000);
      await phone.runThunk(syncOutbox());
    }
  });

  it('honours Retry-After', async () => {
    const { phone } = await arrangeClient();
    phone.faults.respondWith({ status: 429, headers: { 'retry-after': '90' } });

    await submitCheckIn(phone);

    expect(phone.select(selectBackoff)?.delayMs).toBe(90_000);
  });

  it('ends with the first success', async () => {
    const { phone } = await arrangeClient();
    phone.disconnect();
    await submitCheckIn(phone);

    await reconnect(phone);

    expect(phone.select(selectBackoff)).toBeNull();
  });
});
