import { randomUUID } from 'node:crypto';

import { saveCheckInDraft, selectCheckInDraft } from '@/store/check-in-draft';
import { selectCheckIns, selectThoughtLogs } from '@/store/journal/selectors';
import { selectUnsentCount, syncOutbox } from '@/store/outbox';
import { selectPreferences, updatePreferences } from '@/store/preferences';
import {
  resetStorage,
  restoreSession,
  selectAccessLevel,
  selectEntryCountAtRisk,
} from '@/store/session';
import { saveThoughtDraft, selectThoughtDraft } from '@/store/thought-draft';

import {
  arrangeClient,
  createThoughtFields,
  reconnect,
  submitCheckIn,
  submitThoughtLog,
  TODAY,
} from './fixtures';

async function arrangeThreeQueuedLogs() {
  const context = await arrangeClient();
  context.phone.disconnect();
  for (const situation of ['one', 'two', 'three']) {
    await submitThoughtLog(context.phone, { situation });
  }
  context.phone.faults.clear();
  return context;
}

describe.each([
  ['keyValueStore', /outbox/],
  ['keyValueStore', /cache/],
  ['secureStore', /key/],
  ['secureStore', /accounts/],
] as const)('when a read of the %s fails at launch for %s', (storeName, keyPattern) => {
  async function arrangeFailedLaunch() {
    const context = await arrangeThreeQueuedLogs();
    const { keyValueStore, secureStore } = context.phone.adapters;
    const listValues = () => [...keyValueStore.values, ...secureStore.values];
    const valuesBeforeLaunch = listValues();
    context.phone.adapters[storeName].injectFailure('read', { count: 1, keyPattern });
    await context.phone.launchApp();
    return { ...context, valuesBeforeLaunch, listValues };
  }

  it('the app reports an error and changes nothing', async () => {
    const { phone, valuesBeforeLaunch, listValues } = await arrangeFailedLaunch();

    expect(phone.select(selectAccessLevel)).toBe('storageError');
    expect(phone.select(selectEntryCountAtRisk)).toBe(3);
    expect(listValues()).toEqual(valuesBeforeLaunch);
  });

  it('Retry syncs every queued entry', async () => {
    const { server, client, phone } = await arrangeFailedLaunch();

    await phone.runThunk(restoreSession());

    expect(server.getThoughtLogs(client)).toHaveLength(3);
  });
});

describe('storage', () => {
  it('never replaces a missing key while its records exist', async () => {
    const { client, phone } = await arrangeThreeQueuedLogs();
    const keyName = `entretempo.key.${client.id}`;
    phone.adapters.secureStore.values.delete(keyName);

    await phone.launchApp();

    expect(phone.select(selectAccessLevel)).toBe('storageError');
    expect(phone.adapters.secureStore.values.has(keyName)).toBe(false);
  });

  it('can start afresh while the secure store is unreadable', async () => {
    const { phone } = await arrangeThreeQueuedLogs();
    phone.adapters.secureStore.injectFailure('read');
    await phone.launchApp();

    await phone.runThunk(resetStorage());

    expect(phone.select(selectAccessLevel)).toBe('signedOut');
    expect([...phone.adapters.keyValueStore.values, ...phone.adapters.secureStore.values]).toEqual(
      [],
    );
  });

  it.each([
    ['is truncated', (value: string) => value.slice(0, 40)],
    ['has altered ciphertext', (value: string) => value.replace('"firstPart":"', '$&AAAA')],
    [
      'has an unknown format version',
      (value: string) => value.replace('"version":1', '"version":9'),
    ],
  ])('syncs the other entries and keeps a record that %s', async (_name, corruptValue) => {
    const { server, client, phone } = await arrangeThreeQueuedLogs();
    const { values } = phone.adapters.keyValueStore;
    const [key = ''] = phone.listStoredKeys(/outbox/);
    values.set(key, corruptValue(values.get(key) ?? ''));

    await phone.launchApp();

    expect(server.getThoughtLogs(client)).toHaveLength(2);
    expect(phone.listStoredKeys(/outbox/)).toEqual([key]);
  });

  it('rejects a save on a full disk, and neither shows nor sends it', async () => {
    const { server, client, phone } = await arrangeClient();
    phone.adapters.keyValueStore.injectFailure('write');

    const save = submitCheckIn(phone);

    await expect(save).rejects.toThrow('Injected write failure');
    expect(phone.select(selectCheckIns)).toEqual([]);
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('drains the outbox on a full disk', async () => {
    const { phone } = await arrangeThreeQueuedLogs();
    phone.adapters.keyValueStore.injectFailure('write');

    await phone.runThunk(syncOutbox());

    expect(phone.select(selectUnsentCount)).toBe(0);
    expect(phone.select(selectThoughtLogs)).toHaveLength(3);
  });

  it('holds 200 logs of the maximum length, queued and cached, in values under 300 kB', async () => {
    const { phone } = await arrangeClient();
    const text = 'a'.repeat(2000);
    const measureLargestValue = () =>
      Math.max(...[...phone.adapters.keyValueStore.values.values()].map(({ length }) => length));
    phone.disconnect();
    for (let index = 0; index < 200; index++) {
      await submitThoughtLog(phone, {
        situation: text,
        automaticThought: text,
        bodyReactions: text,
        behaviour: text,
        restructured: true,
        evidenceFor: text,
        evidenceAgainst: text,
        alternativeReading: text,
      });
    }

    await phone.launchApp();
    const queued = { count: phone.select(selectUnsentCount), size: measureLargestValue() };
    await reconnect(phone);
    phone.disconnect();
    await phone.launchApp();

    expect(queued.count).toBe(200);
    expect(phone.select(selectUnsentCount)).toBe(0);
    expect(phone.select(selectThoughtLogs)).toHaveLength(200);
    expect(Math.max(queued.size, measureLargestValue())).toBeLessThan(300_000);
  });

  it('holds no readable text of an entry or a draft', async () => {
    const { phone } = await arrangeClient();
    const secret = 'confidential';
    await submitCheckIn(phone, { note: secret });
    phone.disconnect();
    await submitThoughtLog(phone, { situation: secret });
    const fields = createThoughtFields({ situation: secret });

    await phone.runThunk(saveThoughtDraft({ id: randomUUID(), step: 1, fields }));

    const { keyValueStore, secureStore } = phone.adapters;
    const storedText = JSON.stringify([...keyValueStore.values, ...secureStore.values]);
    const decodedText = storedText.match(/[\w+/]{16,}/g)?.map((run) => Buffer.from(run, 'base64'));
    expect(phone.listStoredKeys(/outbox|draft|month\/2027-01/)).toHaveLength(3);
    expect(`${storedText}${decodedText}`).not.toMatch(/confidential|anxiety/);
  });

  it('opens on Welcome after a reinstall that kept the keychain, and ends that session', async () => {
    const { server, phone } = await arrangeClient();
    phone.adapters.keyValueStore.values.clear();

    await phone.launchApp();

    expect(phone.select(selectAccessLevel)).toBe('signedOut');
    expect(server.requests.at(-1)?.url).toBe('/auth/logout');
    expect([...phone.adapters.secureStore.values.keys()]).toEqual(['entretempo.accounts']);
  });

  it('restores preferences and the check-in draft at launch', async () => {
    const { phone } = await arrangeClient();
    const draft = { day: TODAY, fields: { emotion: null, intensity: 2, note: 'unfinished' } };
    await phone.runThunk(updatePreferences({ isAppLockEnabled: true }));
    await phone.runThunk(saveCheckInDraft(draft));

    await phone.launchApp();

    expect(phone.select(selectPreferences).isAppLockEnabled).toBe(true);
    expect(phone.select(selectCheckInDraft)).toEqual(draft);
  });
});

describe('the thought draft', () => {
  async function arrangeDraft() {
    const context = await arrangeClient();
    const draft = {
      id: randomUUID(),
      step: 4,
      fields: createThoughtFields({ situation: 'draft' }),
    };
    await context.phone.runThunk(saveThoughtDraft(draft));
    return { ...context, draft };
  }

  it('reopens on its step after the process was killed', async () => {
    const { phone, draft } = await arrangeDraft();

    await phone.launchApp();

    expect(phone.select(selectThoughtDraft)).toMatchObject(draft);
  });

  it('is removed by the save of its log, and a late write does not restore it', async () => {
    const { phone, draft } = await arrangeDraft();

    await submitThoughtLog(phone, { id: draft.id });
    await phone.runThunk(saveThoughtDraft(draft));

    expect(phone.select(selectThoughtDraft)).toBeNull();
    expect(phone.listStoredKeys(/draft/)).toEqual([]);
  });

  it('is removed at launch if its log was queued before the process died', async () => {
    const { phone, draft } = await arrangeDraft();
    phone.disconnect();
    phone.adapters.keyValueStore.injectFailure('remove', { count: 1 });
    await submitThoughtLog(phone, { id: draft.id });

    await phone.launchApp();

    expect(phone.select(selectThoughtDraft)).toBeNull();
  });

  it('survives the save of another log', async () => {
    const { phone, draft } = await arrangeDraft();

    await submitThoughtLog(phone);

    expect(phone.select(selectThoughtDraft)).toMatchObject(draft);
  });
});

it('keeps the app lock on when the preferences record is corrupt', async () => {
  const { phone } = await arrangeClient();
  await phone.store.dispatch(updatePreferences({ isAppLockEnabled: true }));
  const { values } = phone.adapters.keyValueStore;
  values.set([...values.keys()].find((key) => key.endsWith('/preferences')) ?? '', 'corrupt');

  await phone.launchApp();

  expect(selectPreferences(phone.store.getState()).isAppLockEnabled).toBe(true);
});
