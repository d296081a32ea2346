import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Emotion } from '@/types/api';

import { ThoughtLogMark } from './day-cell';

/** Explains the mark, and the shades on `emotion`'s scale. A cell speaks both in words. */
export function GridLegend({ emotion }: { emotion: Emotion | undefined }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <ThoughtLogMark />
        <Text variant="caption" color="textSecondary">
          {t('history.legend.thoughtLog')}
        </Text>
      </View>
      {emotion && (
        <View style={styles.item}>
          <Text variant="caption" color="textSecondary">
            {t('history.legend.mild')}
          </Text>
          {theme.emotions[emotion].fills.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('history.legend.strong')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
