/** Users, their sessions and the `Account` that the API reports. */
import { randomUUID } from 'node:crypto';

import type { Account, AuthSession } from '@/types/api';

import { ApiError } from './messages';
import type { CareLinkRow, State, Transaction, UserRow } from './state';
import { DAY_MS } from './time';

export const SESSION_LIFETIMES_MS = { client: 30 * DAY_MS, psychologist: 7 * DAY_MS };

export function insertUser(
  state: State,
  fields: Pick<UserRow, 'role' | 'email' | 'password'> & Partial<UserRow>,
): UserRow {
  assertEmailAvailable(state, fields.email);
  const user = {
    id: randomUUID(),
    emailConfirmed: false,
    pendingEmail: null,
    displayName: '',
    ...fields,
  };
  state.users.push(user);
  return user;
}

export function getUser(state: State, userId: string): UserRow {
  const user = state.users.find(({ id }) => id === userId);
  if (!user) throw new Error(`No user has the id ${userId}.`);
  return user;
}

export function findUserByEmail(state: State, email: string): UserRow | undefined {
  return state.users.find((user) => user.email === email);
}

export function assertEmailAvailable(state: State, email: string, ownerId?: string): void {
  const user = findUserByEmail(state, email);
  if (user && user.id !== ownerId) throw new ApiError('email_taken');
}

export function deleteClient(state: State, clientId: string): void {
  const isOtherClient = (row: { clientId: string }) => row.clientId !== clientId;
  endSessions(state, clientId);
  state.users = state.users.filter(({ id }) => id !== clientId);
  state.verificationCodes = state.verificationCodes.filter(({ userId }) => userId !== clientId);
  state.invitations = state.invitations.filter(({ redeemedBy }) => redeemedBy !== clientId);
  state.careLinks = state.careLinks.filter(isOtherClient);
  state.consents = state.consents.filter(isOtherClient);
  state.checkIns = state.checkIns.filter(isOtherClient);
  state.thoughtLogs = state.thoughtLogs.filter(isOtherClient);
  state.thoughtLogTombstones = state.thoughtLogTombstones.filter(isOtherClient);
  state.deletedUserIds.add(clientId);
}

export function startSession({ state, now }: Transaction, user: UserRow): AuthSession {
  // Like the real JWT, the token still names its user once the session row is gone.
  const token = `${user.id}.${randomUUID()}`;
  state.sessions.push({ token, userId: user.id, expiresAt: now + SESSION_LIFETIMES_MS[user.role] });
  return { token, account: serializeAccount(state, user) };
}

export function endSessions(state: State, userId: string): void {
  state.sessions = state.sessions.filter((session) => session.userId !== userId);
}

export function findLatestLink(state: State, clientId: string): CareLinkRow | undefined {
  return state.careLinks.findLast((link) => link.clientId === clientId);
}

export function getLinkStatus(link: CareLinkRow): 'active' | 'ended' {
  return link.endedAt === null ? 'active' : 'ended';
}

export function hasAnyConsent(state: State, clientId: string): boolean {
  return state.consents.some((consent) => consent.clientId === clientId);
}

export function hasCurrentConsent(state: State, clientId: string): boolean {
  return state.consents.some(
    (consent) => consent.clientId === clientId && consent.version === state.currentConsent.version,
  );
}

export function serializeAccount(state: State, user: UserRow): Account {
  const link = findLatestLink(state, user.id);
  return {
    id: user.id,
    role: user.role,
    email: user.email,
    emailConfirmed: user.emailConfirmed,
    pendingEmail: user.pendingEmail,
    displayName: user.displayName,
    consentRequired: user.role === 'client' && !hasCurrentConsent(state, user.id),
    hasConsented: hasAnyConsent(state, user.id),
    careLink: link
      ? {
          id: link.id,
          status: getLinkStatus(link),
          psychologistName: getUser(state, link.psychologistId).displayName,
        }
      : null,
  };
}
