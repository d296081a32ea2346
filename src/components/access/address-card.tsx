import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

interface AddressCardProps {
  email: string;
  onChange: () => void;
}

/** The address that a code goes to, with a way to correct it. */
export function AddressCard({ email, onChange }: AddressCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="bodyBold" style={styles.email}>
        {email}
      </Text>
      <IconButton
        icon="create-outline"
        size={22}
        color="primary"
        label={t('access.code.changeEmail')}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  email: { flex: 1, minWidth: 0 },
});
