import { createDeviceStorage } from '@/services/storage/device-storage';
import { createTestAdapters } from '@test/helpers/test-adapters';

const LONG_TEXT = 'a'.repeat(1_000_000);

async function arrangeLongRecord() {
  const adapters = createTestAdapters('');
  const openAccount = (accountId = 'first') => createDeviceStorage(adapters).openAccount(accountId);
  const storage = await openAccount();
  await storage.writeRecord('record', LONG_TEXT);
  return { storage, openAccount, values: adapters.keyValueStore.values };
}

it('reads a long record back from its parts', async () => {
  const { openAccount, values } = await arrangeLongRecord();

  const storage = await openAccount();

  expect(values.size).toBeGreaterThan(1);
  expect(storage.listNames()).toEqual(['record']);
  expect(await storage.readRecord('record')).toBe(LONG_TEXT);
});

it('removes the parts that a shorter record no longer needs', async () => {
  const { storage, values } = await arrangeLongRecord();

  await storage.writeRecord('record', 'short');

  expect(values.size).toBe(1);
});

it('removes every part with the record', async () => {
  const { storage, values } = await arrangeLongRecord();

  await storage.removeRecords(['record']);

  expect(values.size).toBe(0);
});

it('treats a record with a missing part as corrupt', async () => {
  const { openAccount, values } = await arrangeLongRecord();
  values.delete('entretempo/accounts/first/record#2');

  expect(await (await openAccount()).readRecord('record')).toBeNull();
});

it("cannot read a record that was encrypted with another account's key", async () => {
  const { openAccount, values } = await arrangeLongRecord();
  await openAccount('second');
  [...values].forEach(([key, value]) => values.set(key.replace('first', 'second'), value));

  expect(await (await openAccount('second')).readRecord('record')).toBeNull();
});
