import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/access/email-field';
import { Intro } from '@/components/access/intro';
import { PasswordField } from '@/components/access/password-field';
import { SubmitFooter } from '@/components/access/submit-footer';
import { AccountScreen } from '@/components/account/account-screen';
import { normalizeEmail } from '@/domain/validation';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppSelector } from '@/hooks/use-store';
import { useChangeEmailMutation } from '@/store/api/account';
import { selectAccount } from '@/store/session';

export default function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const { describeEmail, describeCurrentPasswordError } = useCredentialMessages();
  const [changeEmail] = useChangeEmailMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { email: '', password: '' },
    onSubmit: async (values) => {
      // While a change is pending, the current address is the way to take it back.
      if (normalizeEmail(values.email) === account?.email && account.pendingEmail === null) {
        form.setError('email', { message: t('account.email.unchanged') }, { shouldFocus: true });
        return;
      }
      await changeEmail(values).unwrap();
      // The user may have left during the request.
      if (navigation.isFocused()) router.replace('/account/confirm-email?step=code');
    },
    getFieldMessages: (error) => ({
      email:
        error.code === 'email_taken' ? t('errors.email_taken') : describeEmail(error.fields?.email),
      password: describeCurrentPasswordError(error),
    }),
  });

  return (
    <AccountScreen footer={<SubmitFooter label={t('access.code.send')} {...submission} />}>
      <Intro title={t('account.email.title')} description={t('account.email.description')} />
      <EmailField
        control={form.control}
        name="email"
        label={t('account.email.label')}
        hint={
          account?.pendingEmail
            ? t('account.email.cancelPending', { email: account.email })
            : undefined
        }
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password.current')}
        onSubmitEditing={submission.submit}
      />
    </AccountScreen>
  );
}
