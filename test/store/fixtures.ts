import { randomUUID } from 'node:crypto';

import type { CheckInFields } from '@/domain/check-in';
import { createEmptyThoughtLogFields } from '@/domain/thought-log';
import type { ThoughtLogFields } from '@/domain/thought-log';
import { selectRefusedEntries } from '@/store/journal';
import { saveCheckIn, saveThoughtLog } from '@/store/outbox';
import { resumeApp } from '@/store/synchronize';
import { freezeClock } from '@test/helpers/clock';
import { createSignedInPhone } from '@test/helpers/test-phone';
import type { TestPhone } from '@test/helpers/test-phone';
import { createMemoryServer } from '@test/memory-server';

export const TODAY = '2027-01-11';
export const NOW = `${TODAY}T10:00:00.000-03:00`;

/** A consented client who is signed in on one phone, at `NOW`. */
export async function arrangeClient() {
  freezeClock(NOW);
  const server = createMemoryServer();
  const client = server.createClient({ consentedAt: '2016-01-01T00:00:00.000-03:00' });
  return { server, client, phone: await createSignedInPhone(server, client) };
}

export function createThoughtFields(fields: Partial<ThoughtLogFields> = {}): ThoughtLogFields {
  return {
    ...createEmptyThoughtLogFields(),
    situation: 'Team meeting',
    automaticThought: 'I will fail',
    emotions: [{ emotion: 'anxiety', intensity: 4 }],
    ...fields,
  };
}

export function submitCheckIn(phone: TestPhone, fields: Partial<CheckInFields> = {}) {
  return phone.runThunk(saveCheckIn({ emotion: 'anxiety', intensity: 4, note: '', ...fields }));
}

export async function submitThoughtLog(
  phone: TestPhone,
  { id = randomUUID(), ...fields }: Partial<ThoughtLogFields> & { id?: string } = {},
) {
  await phone.runThunk(saveThoughtLog({ id, fields: createThoughtFields(fields) }));
  return id;
}

export function reconnect(phone: TestPhone) {
  phone.faults.clear();
  return phone.runThunk(resumeApp());
}

export function getRefusedKey(phone: TestPhone) {
  const [entry] = phone.select(selectRefusedEntries);
  if (!entry) throw new Error('The outbox holds no refused entry');
  return entry.outboxKey;
}
