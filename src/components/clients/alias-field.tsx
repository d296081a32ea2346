import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';
import { ALIAS_MAX_LENGTH } from '@/constants/limits';
import { validateAlias } from '@/domain/validation';

interface AliasFieldProps {
  control: Control<{ alias: string }>;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function AliasField({ control, onSubmit, autoFocus }: AliasFieldProps): ReactNode {
  const { t } = useTranslation();
  const tooLongMessage = t('clients.alias.tooLong', { limit: ALIAS_MAX_LENGTH });
  return (
    <FormTextField
      control={control}
      name="alias"
      rules={{ validate: (alias) => (validateAlias(alias) ? tooLongMessage : undefined) }}
      label={t('clients.alias.label')}
      placeholder={t('clients.alias.placeholder')}
      hint={t('clients.alias.hint')}
      characterLimit={ALIAS_MAX_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
