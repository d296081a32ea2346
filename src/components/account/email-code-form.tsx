import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressCard } from '@/components/access/address-card';
import { CodeField } from '@/components/access/code-field';
import { Intro } from '@/components/access/intro';
import { ResendCodeNotice } from '@/components/access/resend-code-notice';
import { SubmitFooter } from '@/components/access/submit-footer';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCredentialMessages } from '@/hooks/use-credential-messages';
import { useRequestForm } from '@/hooks/use-request-form';
import { useAppDispatch } from '@/hooks/use-store';
import { useConfirmEmailMutation, useSendEmailCodeMutation } from '@/store/api/account';
import { refreshSession } from '@/store/session';
import type { Account } from '@/types/api';

import { AccountScreen } from './account-screen';

export function EmailCodeForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { describeCodeError } = useCredentialMessages();
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [confirmEmail] = useConfirmEmailMutation();
  const { form, ...submission } = useRequestForm({
    defaultValues: { verificationCode: '' },
    onSubmit: async ({ verificationCode }) => {
      try {
        await confirmEmail(verificationCode).unwrap();
      } catch (failure) {
        // An attempt whose response was lost has spent the code and confirmed the address.
        void dispatch(refreshSession());
        throw failure;
      }
    },
    getFieldMessages: (error) => ({ verificationCode: describeCodeError(error) }),
  });
  useAnnouncement(t('access.code.title'));

  return (
    <AccountScreen footer={<SubmitFooter label={t('account.confirm.submit')} {...submission} />}>
      <Intro title={t('access.code.title')} description={t('account.confirm.sentTo')} />
      <AddressCard
        email={account.pendingEmail ?? account.email}
        onChange={() => router.replace('/account/email')}
      />
      <CodeField
        control={form.control}
        name="verificationCode"
        hint={
          account.pendingEmail
            ? t('account.confirm.pendingNote', { email: account.email })
            : undefined
        }
        onSubmitEditing={submission.submit}
      />
      <ResendCodeNotice
        message={t('account.confirm.noCodeMessage')}
        sendCode={() => sendEmailCode().unwrap()}
      />
    </AccountScreen>
  );
}
