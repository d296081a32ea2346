/** The rows of the in-memory server. A number named `...At` is milliseconds since the epoch. */
import type { Account, CheckIn, ThoughtLog } from '@/types/api';

export interface UserRow {
  id: string;
  role: Account['role'];
  email: string;
  emailConfirmed: boolean;
  pendingEmail: string | null;
  password: string;
  displayName: string;
}

export interface SessionRow {
  token: string;
  userId: string;
  expiresAt: number;
}

export interface VerificationCodeRow {
  userId: string;
  purpose: 'email_confirmation' | 'password_reset';
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export interface LimitedAttemptRow {
  email: string;
  scope: 'wrong_password' | `${'wrong_code' | 'mail'}:${VerificationCodeRow['purpose']}`;
  expiresAt: number;
}

export interface InvitationRow {
  id: string;
  code: string;
  psychologistId: string;
  alias: string | null;
  status: 'pending' | 'redeemed' | 'revoked';
  redeemedBy: string | null;
  createdAt: number;
  expiresAt: number;
}

export interface CareLinkRow {
  id: string;
  clientId: string;
  psychologistId: string;
  alias: string | null;
  createdAt: number;
  endedAt: number | null;
  /** Of the link's creation or end. */
  writeNumber: number;
  /** Entries with a higher `writeNumber` are new to the psychologist. */
  viewedWriteCount: number;
}

export interface ConsentRow {
  clientId: string;
  version: string;
  text: string;
  acceptedAt: number;
}

export interface EntryRow<Entry> {
  clientId: string;
  entry: Entry;
  writeNumber: number;
}

export type Language = 'en' | 'pt-BR';

export interface State {
  users: UserRow[];
  deletedUserIds: Set<string>;
  sessions: SessionRow[];
  verificationCodes: VerificationCodeRow[];
  limitedAttempts: LimitedAttemptRow[];
  mails: { recipient: string; code: string }[];
  invitations: InvitationRow[];
  careLinks: CareLinkRow[];
  currentConsent: { version: string; texts: Record<Language, string> };
  consents: ConsentRow[];
  checkIns: EntryRow<CheckIn>[];
  thoughtLogs: EntryRow<ThoughtLog>[];
  thoughtLogTombstones: { id: string; clientId: string }[];
  /** The latest `writeNumber`. It orders writes, which timestamps cannot under a frozen clock. */
  writeCount: number;
}

/** The rows and the server time of one request. */
export interface Transaction {
  state: State;
  now: number;
}

export function createConsentVersion(version: string, text?: string): State['currentConsent'] {
  return {
    version,
    texts: {
      en: text ?? `## Purpose\n\nYour **health data** is stored.\n\n- Terms of edition ${version}`,
      'pt-BR':
        text ??
        `## Finalidade\n\nSeus **dados de saúde** são guardados.\n\n- Termos da edição ${version}`,
    },
  };
}

export function createState(): State {
  return {
    users: [],
    deletedUserIds: new Set(),
    sessions: [],
    verificationCodes: [],
    limitedAttempts: [],
    mails: [],
    invitations: [],
    careLinks: [],
    currentConsent: createConsentVersion('1'),
    consents: [],
    checkIns: [],
    thoughtLogs: [],
    thoughtLogTombstones: [],
    writeCount: 0,
  };
}
