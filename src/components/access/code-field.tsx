import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { FONTS } from '@/constants/theme';
import { validateVerificationCode } from '@/domain/validation';

import type { CredentialFieldProps } from './email-field';

/** The one-time code from an e-mail. It may be pasted with spaces or the text around it. */
export function CodeField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('access.fields.code')}
      rules={{
        validate: (code) =>
          validateVerificationCode(code) === null || t('access.fieldErrors.codeInvalid'),
      }}
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="done"
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.bold, fontSize: 21, letterSpacing: 3 },
});
