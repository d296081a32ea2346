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
  /** `State.writeCount` when the psychologist last opened the client. */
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
  /** Orders arrivals, which timestamps cannot do under a frozen clock. */
  writeNumber: number;
}

export type Language = 'en' | 'pt-BR';

export interface State {
  users: UserRow[];
  deletedUserIds: Set<string>;
  sessions: SessionRow[];
  verificationCodes: VerificationCodeRow[];
  failedAttempts: { email: string; failedAt: number }[];
  mails: { recipient: string; code: string }[];
  invitations: InvitationRow[];
  careLinks: CareLinkRow[];
  currentConsent: { version: string; texts: Record<Language, string> };
  consents: ConsentRow[];
  checkIns: EntryRow<CheckIn>[];
  thoughtLogs: EntryRow<ThoughtLog>[];
  thoughtLogTombstones: { id: string; clientId: string }[];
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
    failedAttempts: [],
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
