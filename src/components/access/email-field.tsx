import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/form-text-field';
import { validateEmail } from '@/domain/validation';
import { useCredentialMessages } from '@/hooks/use-credential-messages';

export type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'label' | 'rules'
> & { label?: string };

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { describeEmail } = useCredentialMessages();
  return (
    <FormTextField
      label={t('access.fields.email')}
      rules={{ validate: (email) => describeEmail(validateEmail(email)) }}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field that it knows as the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
