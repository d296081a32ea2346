import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useActiveLink } from '@/hooks/use-active-link';

/** Says who can read the journal, and leads to the linked professional. */
export function SharingCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const link = useActiveLink();
  return (
    <Touchable role="button" onPress={() => router.navigate('/professional')}>
      <Card style={styles.card}>
        <Avatar
          name={link?.psychologistName}
          icon={link ? 'person-outline' : 'lock-closed-outline'}
          tone={link ? 'primary' : 'neutral'}
        />
        <View style={styles.labels}>
          <Text variant="small" color="textSecondary">
            {t(link ? 'settings.professional.sharedWith' : 'settings.professional.notShared')}
          </Text>
          <Text variant="bodyBold">
            {link?.psychologistName ?? t('settings.professional.onlyYou')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
