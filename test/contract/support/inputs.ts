import { randomUUID } from 'node:crypto';

import type { CheckInInput, ThoughtLogInput } from '@/types/api';

export const NEW_PASSWORD = 'pitanga madura 2048';
export const UNUSUAL_TEXT = ' "coração", <b>=1+1</b>\n🙂 ';

/** 22:30 on 31 January in São Paulo, which is already February in UTC. */
export const SAVED_AT = '2026-01-31T22:30:00.123-03:00';
export const SAVED_EARLIER_AT = '2026-01-31T22:30:00.122-03:00';
export const SAVED_LATER_AT = '2026-01-31T22:30:00.124-03:00';

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: NEW_PASSWORD };
}

export function getFutureTimestamp(minutesAhead: number): string {
  return new Date(Date.now() + minutesAhead * 60_000).toISOString();
}

export function createCheckInInput(fields: Partial<CheckInInput> = {}): CheckInInput {
  const updatedAt = fields.updatedAt ?? SAVED_AT;
  const day = updatedAt.slice(0, 10);
  return { day, emotion: 'anxiety', intensity: 4, note: 'before exam', updatedAt, ...fields };
}

export function createThoughtLogInput(fields: Partial<ThoughtLogInput> = {}): ThoughtLogInput {
  return {
    id: randomUUID(),
    occurredAt: '2026-01-31T22:15:00.456-03:00',
    situation: 'Team meeting',
    automaticThought: 'They will think I am not prepared',
    emotions: [
      { emotion: 'sadness', intensity: 2 },
      { emotion: 'anxiety', intensity: 4 },
    ],
    bodyReactions: 'Tight chest',
    behaviour: 'Stayed quiet',
    restructured: false,
    evidenceFor: null,
    evidenceAgainst: null,
    alternativeReading: null,
    flaggedForSession: false,
    updatedAt: SAVED_AT,
    ...fields,
  };
}
