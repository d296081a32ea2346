/** Arranges and reads rows directly, without requests and without the clock rule. */
import { randomUUID } from 'node:crypto';

import type { AuthSession, CheckInInput, ThoughtLogInput } from '@/types/api';

import {
  endSessions,
  findUserByEmail,
  getUser,
  insertUser,
  serializeAccount,
  startSession,
} from './accounts';
import { listEntries } from './entries';
import { parseCheckIn, upsertCheckIn } from './routes/check-ins';
import { insertInvitation, redeemInvitation, serializeInvitation } from './routes/invitations';
import { insertThoughtLog, parseThoughtLog } from './routes/thought-logs';
import { createConsentVersion, type State, type Transaction, type UserRow } from './state';
import { formatSaoPauloTimestamp, getLocalDay } from './time';

type UserReference = Pick<UserRow, 'id'>;

export type TestUser = AuthSession & Pick<UserRow, 'id' | 'email' | 'password'>;
export type TestClient = TestUser & { linkId: string; psychologist: TestUser };

type PsychologistOptions = Partial<Pick<UserRow, 'email' | 'password' | 'displayName'>>;

interface ClientOptions extends Partial<Pick<UserRow, 'email' | 'password' | 'emailConfirmed'>> {
  psychologist?: TestUser;
  alias?: string;
  consented?: boolean;
  consentedAt?: string;
}

export function createFixtures(state: State, getTime: () => number) {
  function beginTransaction(timestamp?: string): Transaction {
    return { state, now: timestamp ? Date.parse(timestamp) : getTime() };
  }

  function createUser(role: UserRow['role'], fields: Partial<UserRow>): UserRow {
    const email = `${role}${state.users.length + state.deletedUserIds.size + 1}@example.com`;
    const password = 'quiet-harbour-42';
    return insertUser(state, { role, email, password, emailConfirmed: true, ...fields });
  }

  function signIn(user: UserRow): TestUser {
    const { id, email, password } = user;
    return { id, email, password, ...startSession(beginTransaction(), user) };
  }

  function createPsychologist(options: PsychologistOptions = {}): TestUser {
    return signIn(createUser('psychologist', { displayName: 'Dra. Helena Prado', ...options }));
  }

  function createClient({
    psychologist = createPsychologist(),
    alias,
    consented = true,
    consentedAt,
    ...userFields
  }: ClientOptions = {}): TestClient {
    const transaction = beginTransaction(consentedAt);
    const user = createUser('client', userFields);
    const invitation = insertInvitation(transaction, psychologist.id, alias ?? null);
    const link = redeemInvitation(transaction, invitation, user.id);
    const { version, texts } = state.currentConsent;
    if (consented) {
      state.consents.push({
        clientId: user.id,
        version,
        text: texts.en,
        acceptedAt: transaction.now,
      });
    }
    return { ...signIn(user), linkId: link.id, psychologist };
  }

  return {
    createPsychologist,
    createClient,

    createInvitation(
      psychologist: UserReference,
      { alias, createdAt }: { alias?: string; createdAt?: string } = {},
    ) {
      return serializeInvitation(
        insertInvitation(beginTransaction(createdAt), psychologist.id, alias ?? null),
      );
    },

    createSession: (user: UserReference) => signIn(getUser(state, user.id)).token,

    expireSessions: (user: UserReference) => endSessions(state, user.id),

    publishConsent(version: string, text?: string) {
      state.currentConsent = createConsentVersion(version, text);
    },

    addCheckIn(client: UserReference, input: Partial<CheckInInput> = {}) {
      const day = input.day ?? getLocalDay(input.updatedAt ?? formatSaoPauloTimestamp(getTime()));
      // The first instant of the day loses against any check-in that the app saves on it.
      const updatedAt = `${day}T00:00:00.000-03:00`;
      const fields = parseCheckIn({ day, emotion: 'joy', intensity: 3, updatedAt, ...input });
      return upsertCheckIn(beginTransaction(), client.id, fields);
    },

    addThoughtLog(client: UserReference, input: Partial<ThoughtLogInput> = {}) {
      const occurredAt = input.occurredAt ?? formatSaoPauloTimestamp(getTime());
      const fields = parseThoughtLog({
        id: randomUUID(),
        occurredAt,
        situation: 'Team meeting',
        automaticThought: 'They will think I am not prepared',
        emotions: [{ emotion: 'anxiety', intensity: 4 }],
        restructured: false,
        updatedAt: occurredAt,
        ...input,
      });
      return insertThoughtLog(beginTransaction(), client.id, fields);
    },

    getCheckIns: (client: UserReference) => listEntries(state.checkIns, client.id),

    getThoughtLogs: (client: UserReference) => listEntries(state.thoughtLogs, client.id),

    findAccount(email: string) {
      const user = findUserByEmail(state, email);
      return user && serializeAccount(state, user);
    },

    getMailedCode(email: string) {
      const mail = state.mails.findLast(({ recipient }) => recipient === email);
      if (!mail) throw new Error(`No code was mailed to ${email}.`);
      return mail.code;
    },
  };
}
