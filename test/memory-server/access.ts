/** Authentication and authorization. Each function returns the caller or throws the refusal. */
import { findLatestLink, getUser, hasCurrentConsent } from './accounts';
import { ApiError, type RequestContext } from './messages';
import type { SessionRow, UserRow } from './state';

export function requireSession({ state, now, headers }: RequestContext): SessionRow {
  const token = headers.authorization?.replace(/^Bearer /, '') ?? '';
  const session = state.sessions.find((row) => row.token === token && row.expiresAt > now);
  if (session) return session;
  const [userId = ''] = token.split('.');
  throw new ApiError(state.deletedUserIds.has(userId) ? 'account_deleted' : 'session_expired');
}

export function requireUser(context: RequestContext): UserRow {
  return getUser(context.state, requireSession(context).userId);
}

export function requireRole(context: RequestContext, role: UserRow['role']): UserRow {
  const user = requireUser(context);
  if (user.role !== role) throw new ApiError('access_denied');
  return user;
}

export function requireConsentedClient(context: RequestContext): UserRow {
  const client = requireRole(context, 'client');
  if (!hasCurrentConsent(context.state, client.id)) throw new ApiError('consent_required');
  return client;
}

/** Returns the id of the client whose journal the caller may read. */
export function requireReadableClientId(context: RequestContext): string {
  const user = requireUser(context);
  const { clientId = user.id } = context.query;
  if (user.role === 'client' && clientId === user.id) return requireConsentedClient(context).id;
  const link = findLatestLink(context.state, clientId);
  if (link?.psychologistId !== user.id || link.endedAt !== null) {
    throw new ApiError('access_denied');
  }
  return clientId;
}
