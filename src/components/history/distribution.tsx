import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { computeDistribution, type EmotionShare } from '@/domain/distribution';
import { useTheme } from '@/hooks/use-theme';
import type { Emotion } from '@/types/api';

export const BAR_HEIGHT = 14;

interface DistributionProps {
  checkIns: readonly { emotion: Emotion }[];
  hasTwoColumns?: boolean;
}

/** Each emotion's share of `checkIns`, as a bar and as a count with its percentage. */
export function Distribution({ checkIns, hasTwoColumns = false }: DistributionProps): ReactNode {
  const shares = computeDistribution(checkIns).filter(({ count }) => count > 0);
  return (
    <>
      <DistributionBar shares={shares} />
      <View style={styles.rows}>
        {shares.map((share) => (
          <View key={share.emotion} style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
            <ShareRow {...share} />
          </View>
        ))}
      </View>
    </>
  );
}

function sumCounts(shares: EmotionShare[]): number {
  return shares.reduce((total, { count }) => total + count, 0);
}

/** Widths come from the counts, because the rounded percentages may not total 100. */
function DistributionBar({ shares }: { shares: EmotionShare[] }): ReactNode {
  const theme = useTheme();
  const formatShare = (count: number): string => `${(count * 100) / sumCounts(shares)}%`;
  const segments = shares.map(({ emotion, count }, index) => ({
    emotion,
    x: formatShare(sumCounts(shares.slice(0, index))),
    width: formatShare(count),
  }));

  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map(({ emotion, x, width }) => (
          <Rect
            key={emotion}
            x={x}
            width={width}
            height={BAR_HEIGHT}
            fill={theme.emotions[emotion].base}
          />
        ))}
        {segments.slice(1).map(({ emotion, x }) => (
          <Line
            key={emotion}
            x1={x}
            x2={x}
            y1={0}
            y2={BAR_HEIGHT}
            stroke={theme.surface}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </View>
  );
}

function ShareRow({ emotion, count, percentage }: EmotionShare): ReactNode {
  const { t } = useTranslation();
  const name = t(`emotions.names.${emotion}`);
  const total = t('history.distribution.total', { count });
  return (
    <View
      accessible
      role="img"
      aria-label={t('history.distribution.share', { emotion: name, total, percentage })}
      style={styles.row}
    >
      <EmotionGlyph emotion={emotion} size={20} />
      <Text variant="small">{name}</Text>
      <Text variant="small" color="textSecondary">
        {count}
      </Text>
      <Text variant="smallBold" style={styles.percentage}>{`${percentage}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: RADIUS.pill },
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  fullWidth: { width: '100%' },
  halfWidth: { width: '48%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs + 1 },
  percentage: { marginLeft: 'auto' },
});
