/** Password checks with their rate limit, and one-time codes. */
import { randomInt } from 'node:crypto';

import { findUserByEmail } from './accounts';
import { ApiError } from './messages';
import type { Transaction, UserRow, VerificationCodeRow } from './state';
import { MINUTE_MS } from './time';

type Purpose = VerificationCodeRow['purpose'];

const RATE_LIMIT_WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 10;
const CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

function assertBelowRateLimit({ state, now }: Transaction, email: string): void {
  const limitingAttempt = state.failedAttempts
    .filter((attempt) => attempt.email === email && attempt.failedAt > now - RATE_LIMIT_WINDOW_MS)
    .at(-MAX_FAILED_ATTEMPTS);
  if (!limitingAttempt) return;
  const remainingMs = limitingAttempt.failedAt + RATE_LIMIT_WINDOW_MS - now;
  throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(remainingMs / 1000) });
}

/** `failureStatus` is 403 for a signed-in caller, to whom a 401 would mean an expired session. */
export function verifyPassword(
  transaction: Transaction,
  { email, password }: { email: string; password: string },
  failureStatus: 401 | 403,
): UserRow {
  const { state, now } = transaction;
  assertBelowRateLimit(transaction, email);
  const user = findUserByEmail(state, email);
  if (user?.password === password) return user;
  state.failedAttempts.push({ email, failedAt: now });
  throw new ApiError('invalid_credentials', { status: failureStatus });
}

/** Mails a new code, which replaces the user's earlier one of the same `purpose`. */
export function mailCode({ state, now }: Transaction, user: UserRow, purpose: Purpose): void {
  const code = String(randomInt(10 ** 8)).padStart(8, '0');
  state.verificationCodes = [
    ...state.verificationCodes.filter((row) => row.userId !== user.id || row.purpose !== purpose),
    { userId: user.id, purpose, code, expiresAt: now + CODE_LIFETIME_MS, attemptCount: 0 },
  ];
  const recipient = purpose === 'password_reset' ? user.email : (user.pendingEmail ?? user.email);
  state.mails.push({ recipient, code });
}

export function consumeCode(
  transaction: Transaction,
  { email, verificationCode }: { email: string; verificationCode: string },
  purpose: Purpose,
): UserRow {
  const { state, now } = transaction;
  assertBelowRateLimit(transaction, email);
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
  state.failedAttempts.push({ email, failedAt: now });
  throw new ApiError('verification_code_invalid');
}
