import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '@/components/account/account-screen';
import { EmailCodeForm } from '@/components/account/email-code-form';
import { EmailCodeRequest } from '@/components/account/email-code-request';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

/** Confirms the first address, or a new one. `step=code` says that the code is already sent. */
export default function ConfirmEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { step } = useLocalSearchParams<{ step?: string }>();
  const account = useAppSelector(selectAccount);
  const [hasCode, setHasCode] = useState(step === 'code');
  const isConfirmed = account?.emailConfirmed === true && account.pendingEmail === null;
  useAnnouncement(isConfirmed ? t('account.confirm.done') : undefined);
  if (!account) return null;

  if (isConfirmed) {
    return (
      <AccountScreen footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState
          scene="done"
          title={t('account.confirm.done')}
          message={t('account.confirm.doneMessage', { email: account.email })}
        />
      </AccountScreen>
    );
  }

  if (hasCode) return <EmailCodeForm account={account} />;
  return (
    <EmailCodeRequest
      email={account.pendingEmail ?? account.email}
      onContinue={() => setHasCode(true)}
    />
  );
}
