import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '@/store/api/password-reset';
import { signIn } from '@/store/session';

import { AddressCard } from './address-card';
import { CodeField } from './code-field';
import { Intro } from './intro';
import { PasswordField } from './password-field';
import { ResendCodeNotice } from './resend-code-notice';
import { SubmitFooter } from './submit-footer';

interface PasswordResetConfirmFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function PasswordResetConfirmForm({
  email,
  onChangeEmail,
}: PasswordResetConfirmFormProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { describePassword, describeCodeError } = useCredentialMessages();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { verificationCode: '', password: '' },
    onSubmit: async ({ verificationCode, password }) => {
      await confirmPasswordReset({ email, verificationCode, password }).unwrap();
      showToast(t('account.password.done'));
      // The code is spent, so after a failed sign-in this form could not be sent again.
      await dispatch(signIn({ email, password })).catch(() => router.dismissTo('/sign-in'));
    },
    getFieldMessages: (error) => ({
      verificationCode: describeCodeError(error),
      password: describePassword(error.fields?.password),
    }),
  });
  useAnnouncement(t('access.code.title'));

  return (
    <Screen
      header={<ClientHeader />}
      footer={<SubmitFooter label={t('access.reset.submit')} {...submission} />}
    >
      <Intro title={t('access.code.title')} description={t('access.reset.sentTo')} />
      <AddressCard email={email} onChange={onChangeEmail} />
      <CodeField
        control={form.control}
        name="verificationCode"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('access.fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <ResendCodeNotice
        message={t('access.reset.noCodeMessage')}
        sendCode={() => requestPasswordReset(email).unwrap()}
      />
    </Screen>
  );
}
