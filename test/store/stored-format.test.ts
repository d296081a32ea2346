/**
 * stored-format-v1.json is a test phone's storage in format version 1. Every later release must
 * open it: when this test fails, migrate the stored values and leave the file as it is.
 */
import { selectCheckInDraft } from '@/store/check-in-draft';
import { selectCheckIns, selectMonthStatus, selectThoughtLogs } from '@/store/journal/selectors';
import { previewClockCorrection, selectUnsentCount } from '@/store/outbox';
import { selectPreferences } from '@/store/preferences';
import { selectAccessLevel } from '@/store/session';
import { selectThoughtDraft } from '@/store/thought-draft';
import { freezeClock } from '@test/helpers/clock';
import { createTestPhone } from '@test/helpers/test-phone';
import { createMemoryServer } from '@test/memory-server';

import { getRefusedKey } from './fixtures';
import storedValues from './stored-format-v1.json';

async function launchStoredPhone() {
  freezeClock('2027-01-12T12:00:00-03:00');
  const phone = createTestPhone(createMemoryServer());
  for (const storeName of ['secureStore', 'keyValueStore'] as const) {
    for (const [key, value] of Object.entries(storedValues[storeName])) {
      phone.adapters[storeName].values.set(key, value);
    }
  }
  phone.disconnect();
  await phone.launchApp();
  return phone;
}

it('restores the session', async () => {
  const phone = await launchStoredPhone();

  expect(phone.select(selectAccessLevel)).toBe('client');
});

it('restores cached, queued and refused check-ins', async () => {
  const phone = await launchStoredPhone();

  expect(phone.select(selectCheckIns)).toMatchObject([
    { day: '2027-01-11', note: 'cached coração 😀', sync: { status: 'synced' } },
    { day: '2027-01-12', note: 'queued', sync: { status: 'pending' } },
    { day: '2027-01-14', note: 'refused', sync: { status: 'refused', cause: 'clockSkew' } },
  ]);
  expect(phone.select((state) => selectMonthStatus(state, '2027-01'))).toBe('ready');
});

it('restores cached, queued and deleted thought logs', async () => {
  const phone = await launchStoredPhone();

  expect(phone.select(selectThoughtLogs)).toMatchObject([
    { situation: 'queued', sync: { status: 'pending' } },
    { situation: 'cached', sync: { status: 'synced' } },
  ]);
  expect(phone.select(selectUnsentCount)).toBe(4);
});

it('restores the clock reading of a refusal', async () => {
  const phone = await launchStoredPhone();

  const correction = await phone.runThunk(previewClockCorrection(getRefusedKey(phone)));

  expect(correction?.day).toBe('2027-01-11');
});

it('restores the drafts', async () => {
  const phone = await launchStoredPhone();

  expect(phone.select(selectThoughtDraft)).toMatchObject({
    step: 4,
    fields: { situation: 'draft' },
  });
  expect(phone.select(selectCheckInDraft)).toMatchObject({ fields: { note: 'draft' } });
});

it('restores the preferences', async () => {
  const phone = await launchStoredPhone();

  expect(phone.select(selectPreferences)).toMatchObject({
    reminder: { enabled: true, time: '20:30' },
    hasOfferedReminder: true,
    isAppLockEnabled: true,
  });
});
