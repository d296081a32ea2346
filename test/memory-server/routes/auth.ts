import { requireSession, requireUser } from '../access';
import { serializeAccount, SESSION_LIFETIMES_MS, startSession } from '../accounts';
import { consumeCode, replacePassword, requestCode, verifyPassword } from '../credentials';
import { NO_CONTENT, type Routes } from '../messages';
import { clearAttempts } from '../rate-limits';
import {
  parseEmail,
  parseFields,
  parseNewPassword,
  parseString,
  parseVerificationCode,
} from '../validation';

export const authRoutes: Routes = {
  'POST /auth/login': (context) => {
    const credentials = parseFields(context.body, { email: parseEmail, password: parseString });
    return { status: 200, body: startSession(context, verifyPassword(context, credentials, 401)) };
  },

  'POST /auth/refresh': (context) => {
    const session = requireSession(context);
    const user = requireUser(context);
    session.expiresAt = context.now + SESSION_LIFETIMES_MS[user.role];
    const account = serializeAccount(context.state, user);
    return { status: 200, body: { token: session.token, account } };
  },

  'POST /auth/logout': (context) => {
    const session = requireSession(context);
    context.state.sessions = context.state.sessions.filter((row) => row !== session);
    return NO_CONTENT;
  },

  'POST /auth/password-reset': (context) => {
    const { email } = parseFields(context.body, { email: parseEmail });
    requestCode(context, email, 'password_reset');
    return NO_CONTENT;
  },

  'POST /auth/password-reset/confirm': (context) => {
    const input = parseFields(context.body, {
      email: parseEmail,
      verificationCode: parseVerificationCode,
      password: parseNewPassword,
    });
    const user = consumeCode(context, input, 'password_reset');
    replacePassword(context.state, user, input.password);
    clearAttempts(context.state, user.email, 'wrong_password');
    return NO_CONTENT;
  },
};
