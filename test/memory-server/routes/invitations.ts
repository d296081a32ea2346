import { randomBytes, randomUUID } from 'node:crypto';

import type { Invitation, InvitationPreview } from '@/types/api';

import { requireConsentedClient, requireRole } from '../access';
import {
  findLatestLink,
  findUserByEmail,
  getUser,
  insertUser,
  serializeAccount,
  startSession,
} from '../accounts';
import { countWrite } from '../entries';
import { ApiError, NO_CONTENT, type RequestContext, type Routes } from '../messages';
import type { CareLinkRow, InvitationRow, Transaction } from '../state';
import { DAY_MS, formatUtcTimestamp } from '../time';
import { parseAlias, parseEmail, parseFields, parseNewPassword } from '../validation';

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

export function insertInvitation(
  { state, now }: Transaction,
  psychologistId: string,
  alias: string | null,
): InvitationRow {
  const invitation: InvitationRow = {
    id: randomUUID(),
    code: randomBytes(16).toString('hex'),
    psychologistId,
    alias,
    status: 'pending',
    redeemedBy: null,
    createdAt: now,
    expiresAt: now + INVITATION_LIFETIME_MS,
  };
  state.invitations.push(invitation);
  return invitation;
}

export function redeemInvitation(
  { state, now }: Transaction,
  invitation: InvitationRow,
  clientId: string,
): CareLinkRow {
  invitation.status = 'redeemed';
  invitation.redeemedBy = clientId;
  const link = {
    id: randomUUID(),
    clientId,
    psychologistId: invitation.psychologistId,
    alias: invitation.alias,
    createdAt: now,
    endedAt: null,
    writeNumber: countWrite(state),
    viewedWriteCount: state.writeCount,
  };
  state.careLinks.push(link);
  return link;
}

export function serializeInvitation(invitation: InvitationRow): Invitation {
  return {
    id: invitation.id,
    code: invitation.code,
    url: `https://entretempo.test/invite/${invitation.code}`,
    alias: invitation.alias,
    status: invitation.status,
    createdAt: formatUtcTimestamp(invitation.createdAt),
    expiresAt: formatUtcTimestamp(invitation.expiresAt),
  };
}

function isPending(invitation: InvitationRow, now: number): boolean {
  return invitation.status === 'pending' && invitation.expiresAt > now;
}

function getInvitationByCode({ state, pathParameter }: RequestContext): InvitationRow {
  const invitation = state.invitations.find(({ code }) => code === pathParameter);
  if (!invitation || invitation.status === 'revoked') throw new ApiError('invitation_invalid');
  return invitation;
}

function assertRedeemable(invitation: InvitationRow, now: number): void {
  if (invitation.status === 'redeemed') throw new ApiError('invitation_used');
  if (!isPending(invitation, now)) throw new ApiError('invitation_expired');
}

export const invitationRoutes: Routes = {
  'POST /invitations': (context) => {
    const psychologist = requireRole(context, 'psychologist');
    const { alias } = parseFields(context.body, { alias: parseAlias });
    const invitation = insertInvitation(context, psychologist.id, alias);
    return { status: 201, body: serializeInvitation(invitation) };
  },

  'GET /invitations': (context) => {
    const psychologist = requireRole(context, 'psychologist');
    const items = context.state.invitations
      .filter((row) => row.psychologistId === psychologist.id && isPending(row, context.now))
      .map(serializeInvitation)
      .reverse();
    return { status: 200, body: { items } };
  },

  'DELETE /invitations/{id}': (context) => {
    const psychologist = requireRole(context, 'psychologist');
    const invitation = context.state.invitations.find(({ id }) => id === context.pathParameter);
    if (invitation?.psychologistId !== psychologist.id) throw new ApiError('not_found');
    if (!isPending(invitation, context.now)) throw new ApiError('invitation_not_pending');
    invitation.status = 'revoked';
    return NO_CONTENT;
  },

  'GET /invitations/{code}': (context) => {
    const invitation = getInvitationByCode(context);
    assertRedeemable(invitation, context.now);
    const psychologistName = getUser(context.state, invitation.psychologistId).displayName;
    return {
      status: 200,
      body: { status: 'pending', psychologistName } satisfies InvitationPreview,
    };
  },

  'POST /invitations/{code}/redeem': (context) => {
    const input = parseFields(context.body, { email: parseEmail, password: parseNewPassword });
    const invitation = getInvitationByCode(context);
    const existingUser = findUserByEmail(context.state, input.email);
    if (existingUser?.id === invitation.redeemedBy && existingUser.password === input.password) {
      return { status: 201, body: startSession(context, existingUser) };
    }
    assertRedeemable(invitation, context.now);
    const client = insertUser(context.state, { role: 'client', ...input });
    redeemInvitation(context, invitation, client.id);
    return { status: 201, body: startSession(context, client) };
  },

  'POST /invitations/{code}/accept': (context) => {
    const client = requireConsentedClient(context);
    const invitation = getInvitationByCode(context);
    const link = findLatestLink(context.state, client.id);
    const linkedPsychologistId = link?.endedAt === null ? link.psychologistId : null;
    const isRepeat =
      invitation.redeemedBy === client.id && invitation.psychologistId === linkedPsychologistId;
    if (!isRepeat) {
      assertRedeemable(invitation, context.now);
      if (linkedPsychologistId) throw new ApiError('link_exists');
      redeemInvitation(context, invitation, client.id);
    }
    return { status: 200, body: serializeAccount(context.state, client) };
  },
};
