/** Arranges accounts and entries: through the API where it allows, otherwise in SQL. */
import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type {
  AuthSession,
  CheckIn,
  CheckInInput,
  ConsentText,
  Invitation,
  ThoughtLog,
  ThoughtLogInput,
} from '../../src/types/api';
import type { ApiServer } from './api-server';
import { copyEntriesToPastDays } from './bulk-entries';

export const PASSWORD = 'jabuticaba no quintal 47';
/** bcrypt of `PASSWORD`. The operator's command would take seconds for each psychologist. */
const PASSWORD_HASH = '$2b$04$uDX9tk3ZC4xHW5VcLyO0y.L8JevMzKqkIMmUwmpHkrPAZcazKooha';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  token: string;
}

export interface TestPsychologist extends TestUser {
  displayName: string;
}

export interface TestClient extends TestUser {
  linkId: string;
  psychologist: TestPsychologist;
}

interface ClientOptions {
  psychologist?: TestPsychologist;
  alias?: string;
  hasConsented?: boolean;
  emailConfirmed?: boolean;
}

export function createUniqueEmail(prefix = 'client'): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

/** A minute before now, `daysAgo` days back, but never across midnight. */
function getPastTimestamp(daysAgo: number): string {
  const now = dayjs();
  const minuteAgo = now.subtract(1, 'minute');
  const time = minuteAgo.isSame(now, 'day') ? minuteAgo : now.startOf('day');
  return time.subtract(daysAgo, 'day').format();
}

export class Backend {
  private readonly publishedVersions: string[] = [];

  constructor(private readonly server: ApiServer) {}

  /** Sends a request as `user` and returns the JSON body. Throws unless the status is 2xx. */
  async callApi<Body = unknown>(
    user: { token: string } | null,
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  async createPsychologist({ displayName = 'Dra. Helena Prado' } = {}): Promise<TestPsychologist> {
    const credentials = { email: createUniqueEmail('psychologist'), password: PASSWORD };
    this.server.database.executeSql(
      `INSERT INTO users (id, role, email, password_hash, display_name, email_confirmed, created_at)
       VALUES (gen_random_uuid(), 'psychologist', :'email', :'hash', :'displayName', true, now())`,
      { email: credentials.email, hash: PASSWORD_HASH, displayName },
    );
    const session = await this.callApi<AuthSession>(null, 'POST', '/auth/login', credentials);
    return { ...credentials, id: session.account.id, token: session.token, displayName };
  }

  async createInvitation(
    psychologist: TestPsychologist,
    { alias, ageDays }: { alias?: string; ageDays?: number } = {},
  ): Promise<Invitation> {
    const invitation = await this.callApi<Invitation>(psychologist, 'POST', '/invitations', {
      alias,
    });
    if (ageDays) this.ageInvitation(invitation.id, ageDays);
    return invitation;
  }

  ageInvitation(invitationId: string, days: number): void {
    this.server.database.executeSql(
      `UPDATE invitations SET created_at = created_at - :'age'::interval,
         expires_at = expires_at - :'age'::interval WHERE id = :'invitationId'`,
      { invitationId, age: `${days} days` },
    );
  }

  /** By default the client has consented, confirmed the address and has a new psychologist. */
  async createClient(options: ClientOptions = {}): Promise<TestClient> {
    const { alias, hasConsented = true, emailConfirmed = true } = options;
    const psychologist = options.psychologist ?? (await this.createPsychologist());
    const { code } = await this.createInvitation(psychologist, { alias });
    const credentials = { email: createUniqueEmail(), password: PASSWORD };
    const redeemPath = `/invitations/${code}/redeem`;
    const { token, account } = await this.callApi<AuthSession>(
      null,
      'POST',
      redeemPath,
      credentials,
    );
    const linkId = String(account.careLink?.id);
    const client = { ...credentials, id: account.id, token, linkId, psychologist };

    if (emailConfirmed) {
      this.server.database.executeSql(`UPDATE users SET email_confirmed = true WHERE id = :'id'`, {
        id: client.id,
      });
    }
    if (hasConsented) {
      const { version } = await this.callApi<ConsentText>(client, 'GET', '/consents/current');
      await this.callApi(client, 'POST', '/consents', { version });
    }
    return client;
  }

  /** Saves a check-in `daysAgo`, on `day`, or at `updatedAt`. The default is today. */
  saveCheckIn(
    client: TestUser,
    { daysAgo = 0, ...fields }: Partial<CheckInInput> & { daysAgo?: number } = {},
  ): Promise<CheckIn> {
    const updatedAt =
      fields.updatedAt ?? (fields.day ? dayjs(fields.day).format() : getPastTimestamp(daysAgo));
    this.backdateAccount(client, updatedAt);
    return this.callApi(client, 'PUT', '/checkins/today', {
      day: updatedAt.slice(0, 10),
      emotion: 'joy',
      intensity: 3,
      ...fields,
      updatedAt,
    });
  }

  /** Saves a thought log `daysAgo` or at `occurredAt`. The default is today. */
  saveThoughtLog(
    client: TestUser,
    { daysAgo = 0, ...fields }: Partial<ThoughtLogInput> & { daysAgo?: number } = {},
  ): Promise<ThoughtLog> {
    const occurredAt = fields.occurredAt ?? getPastTimestamp(daysAgo);
    this.backdateAccount(client, occurredAt);
    return this.callApi(client, 'POST', '/thoughtlogs', {
      id: randomUUID(),
      situation: 'My manager asked to talk tomorrow',
      automaticThought: 'I must have done something wrong',
      emotions: [{ emotion: 'anxiety', intensity: 4 }],
      bodyReactions: 'Tight chest',
      behaviour: 'Reread every e-mail of the week',
      restructured: false,
      updatedAt: occurredAt,
      ...fields,
      occurredAt,
    });
  }

  /** Fills an empty journal from yesterday backwards: one check-in a day, two logs a day. */
  async fillJournal(client: TestUser, { checkInCount = 0, thoughtLogCount = 0 }): Promise<void> {
    if (checkInCount > 0) await this.saveCheckIn(client, { daysAgo: 1 });
    if (thoughtLogCount > 0) await this.saveThoughtLog(client, { daysAgo: 1 });
    copyEntriesToPastDays(this.server.database, client.id, checkInCount, thoughtLogCount);
    const dayCount = Math.max(checkInCount, Math.ceil(thoughtLogCount / 2));
    this.backdateAccount(client, getPastTimestamp(dayCount));
  }

  /** Makes a new version current until the test ends. */
  publishConsentVersion(version = `2.${this.publishedVersions.length}`): string {
    this.server.runFlaskCommand(
      'consent',
      'publish',
      `--version=${version}`,
      '--controller=Clínica Exemplo',
      '--contact=privacidade@example.com',
    );
    this.publishedVersions.push(version);
    return version;
  }

  removePublishedConsentVersions(): void {
    for (const version of this.publishedVersions.splice(0)) {
      this.server.database.executeSql(
        `DELETE FROM consents WHERE version = :'version';
         DELETE FROM consent_documents WHERE version = :'version'`,
        { version },
      );
    }
  }

  /** The server refuses an entry from before the client's first consent. */
  private backdateAccount(client: TestUser, timestamp: string): void {
    this.server.database.executeSql(
      `UPDATE consents SET accepted_at = least(accepted_at, :'timestamp') WHERE client_id = :'id';
       UPDATE care_links SET created_at = least(created_at, :'timestamp') WHERE client_id = :'id'`,
      { id: client.id, timestamp },
    );
  }
}
