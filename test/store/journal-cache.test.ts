import { addMonths } from '@/domain/days';
import { loadMonth, loadThoughtLog } from '@/store/journal/load-entries';
import { loadThoughtList } from '@/store/journal/load-thought-list';
import { selectCheckIns, selectMonthStatus, selectThoughtLogs } from '@/store/journal/selectors';
import { deleteThoughtLog } from '@/store/outbox';
import type { TestPhone } from '@test/helpers/test-phone';

import { arrangeClient, NOW, reconnect, submitCheckIn, submitThoughtLog } from './fixtures';

const OLD_TIMESTAMP = '2025-06-10T09:00:00.000-03:00';

async function restartOffline(phone: TestPhone) {
  phone.disconnect();
  await phone.launchApp();
}

async function openMonth(phone: TestPhone, month: string) {
  await phone.runThunk(loadMonth(month));
  return phone.select((state) => selectMonthStatus(state, month));
}

describe('offline', () => {
  it('the last three months are readable without having been opened', async () => {
    const { server, client, phone } = await arrangeClient();
    server.addCheckIn(client, { day: '2026-10-12' });
    await reconnect(phone);

    await restartOffline(phone);

    expect(await openMonth(phone, '2026-10')).toBe('ready');
    expect(phone.select(selectCheckIns)).toMatchObject([{ day: '2026-10-12' }]);
  });

  it('an older month is readable once it was opened', async () => {
    const { server, client, phone } = await arrangeClient();
    server.addCheckIn(client, { day: '2025-06-10' });
    await openMonth(phone, '2025-06');

    await restartOffline(phone);

    expect(await openMonth(phone, '2025-06')).toBe('ready');
    expect(phone.select(selectCheckIns)).toMatchObject([{ day: '2025-06-10' }]);
  });

  it('a month of which only one log is known is not on the phone', async () => {
    const { phone } = await arrangeClient();
    await submitThoughtLog(phone, { occurredAt: OLD_TIMESTAMP });

    await restartOffline(phone);

    expect(await openMonth(phone, '2025-06')).toBe('notOnPhone');
  });

  it('a corrupt month is not on the phone', async () => {
    const { phone } = await arrangeClient();
    const [key = ''] = phone.listStoredKeys(/2027-01/);
    phone.adapters.keyValueStore.values.set(key, 'corrupt');

    await restartOffline(phone);

    expect(await openMonth(phone, '2027-01')).toBe('notOnPhone');
  });

  it('a log from an earlier page of the list opens by its id', async () => {
    const { server, client, phone } = await arrangeClient();
    const { id } = server.addThoughtLog(client, { occurredAt: OLD_TIMESTAMP });
    await phone.runThunk(loadThoughtList(30, { refresh: true }));
    await restartOffline(phone);

    await phone.runThunk(loadThoughtLog(id));

    expect(phone.select(selectThoughtLogs)).toMatchObject([{ id }]);
  });

  it('a log that moved to another month is no longer in the earlier one', async () => {
    const { phone } = await arrangeClient();
    const id = await submitThoughtLog(phone, { occurredAt: OLD_TIMESTAMP });
    phone.faults.dropRequest();
    await submitThoughtLog(phone, { id, occurredAt: '2024-02-01T09:00:00.000-03:00' });
    await phone.launchApp();
    await restartOffline(phone);

    await openMonth(phone, '2025-06');

    expect(phone.select(selectThoughtLogs)).toEqual([]);
  });
});

describe('a month', () => {
  it('reports a server error as an error', async () => {
    const { phone } = await arrangeClient();
    phone.faults.respondWithError('service_unavailable');

    expect(await openMonth(phone, '2025-06')).toBe('error');
  });

  it('is not written over when its read fails', async () => {
    const { server, client, phone } = await arrangeClient();
    server.addCheckIn(client, { day: '2025-06-01' });
    await openMonth(phone, '2025-06');
    await phone.launchApp();
    phone.adapters.keyValueStore.injectFailure('read', { count: 1, keyPattern: /2025-06/ });
    await submitThoughtLog(phone, { occurredAt: OLD_TIMESTAMP });

    await restartOffline(phone);
    await openMonth(phone, '2025-06');

    expect(phone.select(selectCheckIns)).toMatchObject([{ day: '2025-06-01' }]);
  });

  it('is not complete after JSON that is not a history', async () => {
    const { phone } = await arrangeClient();
    phone.faults.respondWith({ status: 200, body: { login: true } });

    expect(await openMonth(phone, '2025-06')).toBe('notOnPhone');
  });

  it('drops a log that another phone deleted', async () => {
    const { server, client, phone } = await arrangeClient();
    const id = await submitThoughtLog(phone);
    server.sendAs(client, 'DELETE', `/thoughtlogs/${id}`);

    await openMonth(phone, '2027-01');

    expect(phone.select(selectThoughtLogs)).toEqual([]);
  });
});

describe.each([
  ['month', () => loadMonth('2027-01')],
  ['list', () => loadThoughtList(30, { refresh: true })],
])('a slow response for the %s', (_name, createRead) => {
  async function writeDuringRead(phone: TestPhone, applyWrite: () => Promise<unknown>) {
    const response = phone.faults.holdResponse({ method: 'GET' });
    const read = phone.runThunk(createRead());
    await response.arrived;
    await applyWrite();
    response.release();
    await read;
  }

  it('does not undo a replaced check-in', async () => {
    const { phone } = await arrangeClient();
    await submitCheckIn(phone, { note: 'first' });

    await writeDuringRead(phone, () => submitCheckIn(phone, { note: 'second' }));

    expect(phone.select(selectCheckIns)).toMatchObject([{ note: 'second' }]);
  });

  it('does not remove a new log', async () => {
    const { phone } = await arrangeClient();

    await writeDuringRead(phone, () => submitThoughtLog(phone));

    expect(phone.select(selectThoughtLogs)).toHaveLength(1);
  });

  it('does not restore a deleted log', async () => {
    const { phone } = await arrangeClient();
    const id = await submitThoughtLog(phone);

    await writeDuringRead(phone, () => phone.runThunk(deleteThoughtLog(id)));

    expect(phone.select(selectThoughtLogs)).toEqual([]);
  });
});

it('paging keeps every log when they all share a timestamp', async () => {
  const { server, client, phone } = await arrangeClient();
  for (let index = 0; index < 70; index++) server.addThoughtLog(client, { occurredAt: NOW });

  await phone.runThunk(loadThoughtList(30, { refresh: true }));
  await phone.runThunk(loadThoughtList(60));
  await phone.runThunk(loadThoughtList(90));

  expect(phone.select(selectThoughtLogs)).toHaveLength(70);
});

it('a launch reads as many records with ten years stored as with six months', async () => {
  async function countLaunchReads(monthCount: number) {
    const { server, client, phone } = await arrangeClient();
    for (let offset = 0; offset < monthCount; offset++) {
      const month = addMonths('2027-01', -offset);
      server.addCheckIn(client, { day: `${month}-01` });
      await openMonth(phone, month);
    }
    const decryptText = jest.spyOn(phone.adapters.cipher, 'decryptText');
    await restartOffline(phone);
    return decryptText.mock.calls.length;
  }

  expect(await countLaunchReads(120)).toBe(await countLaunchReads(6));
});
