import { useTranslation } from 'react-i18next';

import type { FieldReason } from '@/domain/validation';
import type { access } from '@/locales/en/access';
import type { ApiError } from '@/services/api-error';

type DescribeReason = (reason: FieldReason | null | undefined) => string | undefined;
type DescribeError = (error: ApiError) => string | undefined;

const PASSWORD_MESSAGE_KEYS: Partial<Record<FieldReason, keyof typeof access.fieldErrors>> = {
  required: 'passwordRequired',
  too_short: 'passwordTooShort',
  too_long: 'passwordTooLong',
  too_common: 'passwordTooCommon',
};

export interface CredentialMessages {
  describeEmail: DescribeReason;
  describePassword: DescribeReason;
  describeCurrentPasswordError: DescribeError;
  describeCodeError: DescribeError;
}

/** Translates why the app or the server refused a credential. No refusal gives `undefined`. */
export function useCredentialMessages(): CredentialMessages {
  const { t } = useTranslation();
  return {
    describeEmail: (reason) =>
      reason
        ? t(`access.fieldErrors.${reason === 'required' ? 'emailRequired' : 'emailInvalid'}`)
        : undefined,
    describePassword: (reason) =>
      reason
        ? t(`access.fieldErrors.${PASSWORD_MESSAGE_KEYS[reason] ?? 'passwordInvalid'}`)
        : undefined,
    describeCurrentPasswordError: ({ code }) =>
      code === 'invalid_credentials' ? t('access.fieldErrors.passwordWrong') : undefined,
    describeCodeError: ({ code }) =>
      code === 'verification_code_invalid' ? t('errors.verification_code_invalid') : undefined,
  };
}
