/** The limits per account. The real server also has limits per network address. */
import { ApiError } from './messages';
import type { LimitedAttemptRow, State, Transaction } from './state';
import { HOUR_MS, MINUTE_MS } from './time';

type Scope = LimitedAttemptRow['scope'];

const GUESS_LIMIT = { maxCount: 10, windowMs: 15 * MINUTE_MS };
const MAIL_LIMIT = { maxCount: 5, windowMs: HOUR_MS };
const LIMITS: Record<Scope, { maxCount: number; windowMs: number }> = {
  wrong_password: GUESS_LIMIT,
  'wrong_code:email_confirmation': GUESS_LIMIT,
  'wrong_code:password_reset': GUESS_LIMIT,
  'mail:email_confirmation': MAIL_LIMIT,
  'mail:password_reset': MAIL_LIMIT,
};

export function assertBelowLimit({ state, now }: Transaction, email: string, scope: Scope): void {
  const limitingAttempt = state.limitedAttempts
    .filter((row) => row.email === email && row.scope === scope && row.expiresAt > now)
    .at(-LIMITS[scope].maxCount);
  if (!limitingAttempt) return;
  const retryAfterSeconds = Math.ceil((limitingAttempt.expiresAt - now) / 1000);
  throw new ApiError('rate_limited', { retryAfterSeconds });
}

export function countAttempt({ state, now }: Transaction, email: string, scope: Scope): void {
  state.limitedAttempts.push({ email, scope, expiresAt: now + LIMITS[scope].windowMs });
}

export function clearAttempts(state: State, email: string, scope: Scope): void {
  state.limitedAttempts = state.limitedAttempts.filter(
    (row) => row.email !== email || row.scope !== scope,
  );
}
