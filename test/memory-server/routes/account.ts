import { requireRole, requireUser } from '../access';
import {
  assertEmailAvailable,
  deleteClient,
  getLinkStatus,
  getUser,
  serializeAccount,
  startSession,
} from '../accounts';
import { consumeCode, replacePassword, requestCode, verifyPassword } from '../credentials';
import { listEntries, selectPage } from '../entries';
import { NO_CONTENT, type Routes } from '../messages';
import { assertBelowLimit } from '../rate-limits';
import { formatUtcTimestamp } from '../time';
import {
  parseEmail,
  parseFields,
  parseLabel,
  parseNewPassword,
  parseRequiredText,
  parseString,
  parseVerificationCode,
} from '../validation';
import { listAcceptedConsents } from './consents';

export const accountRoutes: Routes = {
  'GET /account': (context) => ({
    status: 200,
    body: serializeAccount(context.state, requireUser(context)),
  }),

  'PATCH /account': (context) => {
    const psychologist = requireRole(context, 'psychologist');
    psychologist.displayName = parseFields(context.body, {
      displayName: (value) => parseRequiredText(parseLabel(value), 80),
    }).displayName;
    return { status: 200, body: serializeAccount(context.state, psychologist) };
  },

  'PUT /account/password': (context) => {
    const user = requireUser(context);
    const { currentPassword, newPassword } = parseFields(context.body, {
      currentPassword: parseString,
      newPassword: parseNewPassword,
    });
    verifyPassword(context, { email: user.email, password: currentPassword }, 403);
    replacePassword(context.state, user, newPassword);
    return { status: 200, body: startSession(context, user) };
  },

  'PUT /account/email': (context) => {
    const user = requireUser(context);
    const { email, password } = parseFields(context.body, {
      email: parseEmail,
      password: parseString,
    });
    verifyPassword(context, { email: user.email, password }, 403);
    assertEmailAvailable(context.state, email, user.id);
    assertBelowLimit(context, user.email, 'mail:email_confirmation');
    user.pendingEmail = email === user.email ? null : email;
    requestCode(context, user.email, 'email_confirmation');
    return { status: 200, body: serializeAccount(context.state, user) };
  },

  'POST /account/email/code': (context) => {
    requestCode(context, requireUser(context).email, 'email_confirmation');
    return NO_CONTENT;
  },

  'POST /account/email/confirm': (context) => {
    const user = requireUser(context);
    const { verificationCode } = parseFields(context.body, {
      verificationCode: parseVerificationCode,
    });
    consumeCode(context, { email: user.email, verificationCode }, 'email_confirmation');
    const email = user.pendingEmail ?? user.email;
    assertEmailAvailable(context.state, email, user.id);
    Object.assign(user, { email, emailConfirmed: true, pendingEmail: null });
    return { status: 200, body: serializeAccount(context.state, user) };
  },

  'GET /account/export': (context) => {
    const { state, now } = context;
    const client = requireRole(context, 'client');
    const careLinks = state.careLinks
      .filter((link) => link.clientId === client.id)
      .map((link) => ({
        id: link.id,
        status: getLinkStatus(link),
        psychologistName: getUser(state, link.psychologistId).displayName,
        createdAt: formatUtcTimestamp(link.createdAt),
        endedAt: link.endedAt === null ? null : formatUtcTimestamp(link.endedAt),
      }))
      .reverse();
    return {
      status: 200,
      headers: { 'content-disposition': 'attachment; filename=entretempo.json' },
      body: {
        exportedAt: formatUtcTimestamp(now),
        account: serializeAccount(state, client),
        consents: listAcceptedConsents(state, client.id),
        careLinks,
        checkIns: listEntries(state.checkIns, client.id),
        thoughtLogs: listEntries(state.thoughtLogs, client.id),
      },
    };
  },

  'GET /account/export/checkins': (context) => {
    const checkIns = listEntries(context.state.checkIns, requireRole(context, 'client').id);
    return { status: 200, body: selectPage(checkIns, context.query) };
  },

  'GET /account/export/thoughtlogs': (context) => {
    const thoughtLogs = listEntries(context.state.thoughtLogs, requireRole(context, 'client').id);
    return { status: 200, body: selectPage(thoughtLogs, context.query) };
  },

  'DELETE /account': (context) => {
    deleteClient(context.state, requireRole(context, 'client').id);
    return NO_CONTENT;
  },
};
