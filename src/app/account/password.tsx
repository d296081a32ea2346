import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/access/intro';
import { PasswordField } from '@/components/access/password-field';
import { SubmitFooter } from '@/components/access/submit-footer';
import { AccountScreen } from '@/components/account/account-screen';
import { Footnote } from '@/components/ui/footnote';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useGoBack } from '@/hooks/use-go-back';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { changePassword, selectAccount } from '@/store/session';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const showToast = useToast();
  const canResetPassword = useAppSelector(selectAccount)?.emailConfirmed;
  const { describePassword, describeCurrentPasswordError } = useCredentialMessages();
  const { form, ...submission } = useRequestForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords) => {
      await dispatch(changePassword(passwords));
      showToast(t('account.password.done'));
      goBack();
    },
    getFieldMessages: (error) => ({
      currentPassword: describeCurrentPasswordError(error),
      newPassword: describePassword(error.fields?.newPassword),
    }),
  });

  return (
    <AccountScreen footer={<SubmitFooter label={t('account.password.submit')} {...submission} />}>
      <Intro title={t('account.password.title')} description={t('account.password.description')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('access.fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <Footnote
        icon="help-circle-outline"
        text={t(`account.password.${canResetPassword ? 'forgotten' : 'forgottenUnconfirmed'}`)}
      />
    </AccountScreen>
  );
}
