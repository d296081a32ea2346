/** Passwords and one-time codes. */
import { randomInt } from 'node:crypto';

import { endSessions, findUserByEmail } from './accounts';
import { ApiError } from './messages';
import { assertBelowLimit, countAttempt } from './rate-limits';
import type { State, Transaction, UserRow, VerificationCodeRow } from './state';
import { MINUTE_MS } from './time';

type Purpose = VerificationCodeRow['purpose'];

const CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

/** `failureStatus` is 403 for a signed-in caller, to whom a 401 would mean an expired session. */
export function verifyPassword(
  transaction: Transaction,
  { email, password }: { email: string; password: string },
  failureStatus: 401 | 403,
): UserRow {
  assertBelowLimit(transaction, email, 'wrong_password');
  const user = findUserByEmail(transaction.state, email);
  if (user?.password === password) return user;
  countAttempt(transaction, email, 'wrong_password');
  throw new ApiError('invalid_credentials', { status: failureStatus });
}

export function replacePassword(state: State, user: UserRow, password: string): void {
  user.password = password;
  user.pendingEmail = null;
  state.verificationCodes = state.verificationCodes.filter(({ userId }) => userId !== user.id);
  endSessions(state, user.id);
}

function getCodeRecipient(user: UserRow, purpose: Purpose): string | null {
  if (purpose === 'password_reset') return user.emailConfirmed ? user.email : null;
  return user.pendingEmail ?? (user.emailConfirmed ? null : user.email);
}

/** Replaces the code of the account of `email`, and mails it if an address may receive it. */
export function requestCode(transaction: Transaction, email: string, purpose: Purpose): void {
  const { state, now } = transaction;
  assertBelowLimit(transaction, email, `mail:${purpose}`);
  countAttempt(transaction, email, `mail:${purpose}`);
  const user = findUserByEmail(state, email);
  if (!user) return;
  state.verificationCodes = state.verificationCodes.filter(
    (row) => row.userId !== user.id || row.purpose !== purpose,
  );
  const recipient = getCodeRecipient(user, purpose);
  if (!recipient) return;
  const code = String(randomInt(10 ** 8)).padStart(8, '0');
  const expiresAt = now + CODE_LIFETIME_MS;
  state.verificationCodes.push({ userId: user.id, purpose, code, expiresAt, attemptCount: 0 });
  state.mails.push({ recipient, code });
}

export function consumeCode(
  transaction: Transaction,
  { email, verificationCode }: { email: string; verificationCode: string },
  purpose: Purpose,
): UserRow {
  const { state, now } = transaction;
  assertBelowLimit(transaction, email, `wrong_code:${purpose}`);
  const user = findUserByEmail(state, email);
  const row = state.verificationCodes.find(
    (candidate) => candidate.userId === user?.id && candidate.purpose === purpose,
  );
  if (user && row && row.expiresAt > now && row.attemptCount < MAX_CODE_ATTEMPTS) {
    row.attemptCount += 1;
    if (row.code === verificationCode) {
      state.verificationCodes = state.verificationCodes.filter((candidate) => candidate !== row);
      return user;
    }
  }
  countAttempt(transaction, email, `wrong_code:${purpose}`);
  throw new ApiError('verification_code_invalid');
}
