import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { validatePassword } from '@/domain/validation';
import { useCredentialMessages } from '@/hooks/use-credential-messages';

import type { CredentialFieldProps } from './email-field';

type PasswordFieldProps<Values extends FieldValues> = CredentialFieldProps<Values> & {
  /** A password that the user is choosing: it must follow the rules, which show under it. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { describePassword } = useCredentialMessages();
  const [isVisible, setIsVisible] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      required: describePassword('required'),
      validate: (password) => (isNew ? describePassword(validatePassword(password)) : undefined),
    },
  });

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('access.fields.password')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error?.message}
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'access.fields.hidePassword' : 'access.fields.showPassword')}
            size={22}
            color="textSecondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
        {...props}
      />
      {isNew && !error && <PasswordRule isMet={validatePassword(value) === null} />}
    </View>
  );
}

function PasswordRule({ isMet }: { isMet: boolean }): ReactNode {
  const { t } = useTranslation();
  const color = isMet ? 'primary' : 'textSecondary';
  return (
    <View style={styles.rule}>
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={16} color={color} />
      <Text variant="small" color={color} style={styles.ruleText}>
        {t('access.fields.passwordRule')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  rule: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  ruleText: { flex: 1 },
});
