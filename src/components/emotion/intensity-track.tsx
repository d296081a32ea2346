import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { INTENSITIES } from '@/domain/emotions';
import { useTheme } from '@/hooks/use-theme';

export const THUMB_SIZE = 30;
const TRACK_HEIGHT = 8;

/** The picture of the intensity slider. It has no thumb until there is a `value`. */
export function IntensityTrack({
  value,
  color,
}: {
  value: number | null;
  color: string;
}): ReactNode {
  const theme = useTheme();
  const percentage = (((value ?? 1) - 1) / (INTENSITIES.length - 1)) * 100;

  return (
    <View style={[styles.track, { backgroundColor: theme.border }]}>
      {INTENSITIES.map((intensity) => (
        <View key={intensity} style={[styles.stop, { backgroundColor: theme.inputBorder }]} />
      ))}
      {value !== null && (
        <View style={[styles.fill, { backgroundColor: color, width: `${percentage}%` }]}>
          <View style={[styles.thumb, { borderColor: color }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  stop: { width: 4, height: 4, marginHorizontal: 2, borderRadius: RADIUS.pill },
  fill: { position: 'absolute', left: 0, height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: `0 1px 4px ${FIXED_COLORS.shadow}`,
  },
});
