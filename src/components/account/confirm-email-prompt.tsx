import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

/** A forgotten password can be reset only through a confirmed address. It blocks nothing. */
export function ConfirmEmailPrompt(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAppSelector(selectAccount);
  if (!account || account.emailConfirmed) return null;
  return (
    <ActionCard
      leading={<Avatar icon="mail-unread-outline" tone="warning" />}
      title={t('account.prompt.title')}
      description={t('account.prompt.description')}
      onPress={() => router.navigate('/account/confirm-email')}
    />
  );
}
