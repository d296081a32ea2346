import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

const QUESTIONS = [
  { field: 'evidenceFor', icon: 'add-circle-outline' },
  { field: 'evidenceAgainst', icon: 'remove-circle-outline' },
  { field: 'alternativeReading', icon: 'sunny-outline' },
] as const;

/** The three questions that follow a yes, so that the user knows what the choice involves. */
export function GoFurtherPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card background="primaryContainer">
      {QUESTIONS.map(({ field, icon }) => (
        <View key={field} style={styles.row}>
          <Icon name={icon} color="primary" />
          <Text style={styles.question}>{t(`thoughts.steps.${field}.question`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  question: { flex: 1 },
});
