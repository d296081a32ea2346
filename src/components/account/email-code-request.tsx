import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressCard } from '@/components/access/address-card';
import { Intro } from '@/components/access/intro';
import { SubmitFooter } from '@/components/access/submit-footer';
import { Button } from '@/components/ui/button';
import { useRequest } from '@/hooks/use-request';
import { useSendEmailCodeMutation } from '@/store/api/account';

import { AccountScreen } from './account-screen';

interface EmailCodeRequestProps {
  email: string;
  onContinue: () => void;
}

export function EmailCodeRequest({ email, onContinue }: EmailCodeRequestProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [sendEmailCode] = useSendEmailCodeMutation();
  const { runRequest, isRunning, error } = useRequest();

  async function sendCode(): Promise<void> {
    await sendEmailCode().unwrap();
    onContinue();
  }

  return (
    <AccountScreen
      footer={
        <>
          <SubmitFooter
            label={t('access.code.send')}
            submit={() => void runRequest(sendCode)}
            isSubmitting={isRunning}
            error={error}
          />
          <Button variant="text" label={t('access.code.haveCode')} onPress={onContinue} />
        </>
      }
    >
      <Intro
        scene="invitation"
        title={t('account.confirm.title')}
        description={t('account.confirm.description')}
      />
      <AddressCard email={email} onChange={() => router.replace('/account/email')} />
    </AccountScreen>
  );
}
