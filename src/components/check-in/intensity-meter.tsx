import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { INTENSITIES } from '@/domain/emotions';
import { useIntensityName } from '@/hooks/use-intensity-name';
import { useTheme } from '@/hooks/use-theme';
import type { EmotionRating } from '@/types/api';

/** An intensity as five segments and in words, for a card tinted with the emotion. */
export function IntensityMeter({ emotion, intensity }: EmotionRating): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const getIntensityName = useIntensityName();
  return (
    <View style={styles.row}>
      <View style={styles.segments}>
        {INTENSITIES.map((segment) => (
          <View
            key={segment}
            style={[
              styles.segment,
              {
                backgroundColor:
                  segment <= intensity ? theme.emotions[emotion].base : theme.surface,
              },
            ]}
          />
        ))}
      </View>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {t('emotions.intensityValue', { name: getIntensityName(intensity), intensity })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { width: 16, height: 8, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
