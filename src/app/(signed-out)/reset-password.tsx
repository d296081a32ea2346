import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PasswordResetConfirmForm } from '@/components/access/password-reset-confirm-form';
import { PasswordResetRequestForm } from '@/components/access/password-reset-request-form';

export default function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: params.email ?? '',
    isCodeSent: false,
  });

  return isCodeSent ? (
    <PasswordResetConfirmForm
      email={email}
      onChangeEmail={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <PasswordResetRequestForm
      initialEmail={email}
      onContinue={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
