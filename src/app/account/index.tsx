import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Intro } from '@/components/access/intro';
import { AccountScreen } from '@/components/account/account-screen';
import { ConfirmEmailPrompt } from '@/components/account/confirm-email-prompt';
import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

export default function AccountOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAppSelector(selectAccount);
  if (!account) return null;

  return (
    <AccountScreen>
      <Intro title={t('account.title')} />
      <Card style={styles.identity}>
        <Avatar name={account.displayName} />
        <View style={styles.labels}>
          <Text variant="bodyBold" style={styles.email}>
            {account.email}
          </Text>
          {account.emailConfirmed ? (
            <Badge tone="primary" icon="checkmark" label={t('account.confirmed')} />
          ) : (
            <Badge tone="warning" label={t('account.unconfirmed')} />
          )}
        </View>
      </Card>
      {account.pendingEmail ? (
        <ActionCard
          leading={<Avatar icon="mail-unread-outline" tone="warning" />}
          title={t('account.pending.title')}
          description={t('account.pending.description', { email: account.pendingEmail })}
          onPress={() => router.navigate('/account/confirm-email')}
        />
      ) : (
        <ConfirmEmailPrompt />
      )}
      {account.role === 'psychologist' && (
        <ListGroup title={t('account.profileGroup')}>
          <ListRow
            icon="person-outline"
            label={t('account.name.title')}
            description={account.displayName}
            onPress={() => router.navigate('/account/name')}
          />
        </ListGroup>
      )}
      <ListGroup title={t('account.signInGroup')}>
        <ListRow
          icon="mail-outline"
          label={t('account.email.title')}
          onPress={() => router.navigate('/account/email')}
        />
        <ListRow
          icon="key-outline"
          label={t('account.password.title')}
          onPress={() => router.navigate('/account/password')}
        />
      </ListGroup>
      <Footnote text={t('account.recoveryNote')} />
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  email: { maxWidth: '100%' },
});
