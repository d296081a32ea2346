import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** The address that a code goes to, with a way to correct it. */
export function AddressCard({
  email,
  onChange,
}: {
  email: string;
  onChange: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="bodyBold" style={styles.email}>
        {email}
      </Text>
      <Button
        variant="secondary"
        size="compact"
        label={t('access.code.changeEmail')}
        accessibilityLabel={t('access.code.changeEmailLabel')}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingVertical: SPACING.sm,
  },
  email: { flexShrink: 1, paddingVertical: SPACING.sm },
});
