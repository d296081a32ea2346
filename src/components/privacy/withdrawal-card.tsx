import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useActiveLink } from '@/hooks/use-active-link';

import { StopSharingDialog } from './stop-sharing-dialog';

export function WithdrawalCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const link = useActiveLink();
  const [isStoppingSharing, setIsStoppingSharing] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <Heading variant="heading">{t('settings.consent.withdrawTitle')}</Heading>
        <Text color="textSecondary">{t('settings.consent.withdrawMessage')}</Text>
      </View>
      {link && (
        <>
          <Divider />
          <ListRow
            icon="eye-off-outline"
            label={t('settings.stopSharing.action')}
            trailing={null}
            onPress={() => setIsStoppingSharing(true)}
          />
        </>
      )}
      <Divider />
      <ListRow
        isDestructive
        icon="trash-outline"
        label={t('settings.deletion.title')}
        onPress={() => router.navigate('/my-data/delete')}
      />
      {isStoppingSharing && <StopSharingDialog onClose={() => setIsStoppingSharing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  explanation: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
