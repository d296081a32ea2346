/** The server returns to an earlier state, and the phone holds the only copy of later changes. */
import { loadMonth } from '@/store/journal/load-entries';
import { selectCheckIns, selectRefusedEntries } from '@/store/journal/selectors';
import { deleteThoughtLog } from '@/store/outbox';
import type { MemoryServer } from '@test/memory-server';

import { arrangeClient, reconnect, submitCheckIn, submitThoughtLog } from './fixtures';

/** Returns the function that restores the backup. */
function createBackup(server: MemoryServer) {
  const backup = structuredClone(server.state);
  return () => Object.assign(server.state, backup);
}

it('sends a lost check-in and a lost thought log again', async () => {
  const { server, client, phone } = await arrangeClient();
  const restoreBackup = createBackup(server);
  await submitCheckIn(phone, { note: 'after the backup' });
  const id = await submitThoughtLog(phone);
  restoreBackup();

  await reconnect(phone);

  expect(server.getCheckIns(client)).toMatchObject([{ note: 'after the backup' }]);
  expect(server.getThoughtLogs(client)).toMatchObject([{ id }]);
});

it('sends lost edits again', async () => {
  const { server, client, phone } = await arrangeClient();
  await submitCheckIn(phone, { note: 'first' });
  const id = await submitThoughtLog(phone, { situation: 'first' });
  const restoreBackup = createBackup(server);
  await submitCheckIn(phone, { note: 'second' });
  await submitThoughtLog(phone, { id, situation: 'second' });
  restoreBackup();

  await reconnect(phone);

  expect(server.getCheckIns(client)).toMatchObject([{ note: 'second' }]);
  expect(server.getThoughtLogs(client)).toMatchObject([{ situation: 'second' }]);
});

it('deletes a log that the backup brought back', async () => {
  const { server, client, phone } = await arrangeClient();
  const id = await submitThoughtLog(phone);
  const restoreBackup = createBackup(server);
  await phone.runThunk(deleteThoughtLog(id));
  restoreBackup();

  await reconnect(phone);

  expect(server.getThoughtLogs(client)).toEqual([]);
});

it('creates a lost log from its queued edit', async () => {
  const { server, client, phone } = await arrangeClient();
  const restoreBackup = createBackup(server);
  const id = await submitThoughtLog(phone, { situation: 'first' });
  restoreBackup();

  await submitThoughtLog(phone, { id, situation: 'second' });

  expect(phone.select(selectRefusedEntries)).toEqual([]);
  expect(server.getThoughtLogs(client)).toMatchObject([{ id, situation: 'second' }]);
});

it('keeps a lost check-in whose request fails, and sends it after the next read', async () => {
  const { server, client, phone } = await arrangeClient();
  const restoreBackup = createBackup(server);
  await submitCheckIn(phone);
  restoreBackup();
  phone.faults.dropRequest({ method: 'PUT' });
  await phone.runThunk(loadMonth('2027-01'));
  expect(server.getCheckIns(client)).toEqual([]);
  expect(phone.select(selectCheckIns)).toHaveLength(1);

  await phone.runThunk(loadMonth('2027-01'));

  expect(server.getCheckIns(client)).toHaveLength(1);
});

it('writes nothing to a server that has every change', async () => {
  const { server, phone } = await arrangeClient();
  await submitCheckIn(phone);
  await submitThoughtLog(phone);
  await phone.runThunk(deleteThoughtLog(await submitThoughtLog(phone)));
  const requestCount = server.requests.length;

  await phone.runThunk(loadMonth('2027-01'));

  expect(server.requests.slice(requestCount)).toMatchObject([{ method: 'GET' }]);
});
