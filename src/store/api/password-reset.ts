import { normalizeEmail, normalizeVerificationCode } from '@/domain/validation';

import { baseApi } from './base-api';
import type { None } from './base-api';

interface PasswordReset {
  email: string;
  verificationCode: string;
  password: string;
}

const passwordResetApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation<None, string>({
      query: (email) => ({
        method: 'POST',
        url: '/auth/password-reset',
        data: { email: normalizeEmail(email) },
      }),
    }),
    confirmPasswordReset: build.mutation<None, PasswordReset>({
      query: ({ email, verificationCode, password }) => ({
        method: 'POST',
        url: '/auth/password-reset/confirm',
        data: {
          email: normalizeEmail(email),
          verificationCode: normalizeVerificationCode(verificationCode),
          password,
        },
      }),
    }),
  }),
});

export const { useRequestPasswordResetMutation, useConfirmPasswordResetMutation } =
  passwordResetApi;
