import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The psychologist behind an invitation. */
export function InviterCard({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <Avatar name={name} />
      <View style={styles.labels}>
        <Text variant="bodyBold">{name}</Text>
        <Text variant="small" color="textSecondary">
          {t('access.invitation.role')}
        </Text>
      </View>
      <Icon name="checkmark-circle" size={26} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
