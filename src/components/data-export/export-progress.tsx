import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

const MIN_VISIBLE_PERCENTAGE = 4;

export function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const percentage = Math.round(fraction * 100);
  const label = t('dataExport.preparing');
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="small" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="smallBold">{percentage}%</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: theme.surfaceMuted }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${Math.max(percentage, MIN_VISIBLE_PERCENTAGE)}%`,
              backgroundColor: theme.primary,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: RADIUS.pill },
});
