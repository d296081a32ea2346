import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/theme';
import { INTENSITIES } from '@/domain/emotions';
import { useIntensityName } from '@/hooks/use-intensity-name';
import { useTheme } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { Emotion } from '@/types/api';

import { EmotionGlyph } from './emotion-glyph';
import { IntensityTrack, THUMB_SIZE } from './intensity-track';

interface IntensitySliderProps {
  label: string;
  /** Colours the track. */
  emotion: Emotion | null;
  hasGlyph?: boolean;
  /** Null until the user chooses, so that a default never reads as a report. */
  value: number | null;
  onChange: (intensity: number) => void;
}

/** A slider from 1 to 5 inside a `Card`. Screen readers use the numbers, as radio buttons. */
export function IntensitySlider({
  label,
  emotion,
  hasGlyph = false,
  value,
  onChange,
}: IntensitySliderProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const getIntensityName = useIntensityName();

  function selectIntensity(intensity: number): void {
    if (intensity === value) return;
    playSelectionHaptic();
    onChange(intensity);
  }

  return (
    <View>
      <View style={styles.header}>
        {hasGlyph && emotion && <EmotionGlyph emotion={emotion} size={24} />}
        <Text variant="bodyBold" style={styles.label}>
          {label}
        </Text>
        <Text variant={value === null ? 'small' : 'bodyBold'} color="textSecondary">
          {value === null ? t('emotions.chooseIntensity') : getIntensityName(value)}
        </Text>
      </View>
      <View aria-hidden style={styles.sliderArea}>
        {/* The platform's slider takes the gesture; its look differs by platform, so it is clear. */}
        <Slider
          minimumValue={1}
          maximumValue={INTENSITIES.length}
          step={1}
          value={value ?? 1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={FIXED_COLORS.transparent}
          minimumTrackTintColor={FIXED_COLORS.transparent}
          maximumTrackTintColor={FIXED_COLORS.transparent}
          onValueChange={selectIntensity}
          onSlidingComplete={selectIntensity}
          style={styles.slider}
        />
        <IntensityTrack
          value={value}
          color={emotion ? theme.emotions[emotion].base : theme.primary}
        />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.numbers}>
        {INTENSITIES.map((intensity) => (
          <Touchable
            key={intensity}
            role="radio"
            aria-label={t('emotions.intensityValue', {
              name: getIntensityName(intensity),
              intensity,
            })}
            aria-checked={intensity === value}
            onPress={() => selectIntensity(intensity)}
            style={styles.number}
          >
            <Text
              variant={intensity === value ? 'bodyBold' : 'body'}
              color={intensity === value ? 'text' : 'textSecondary'}
            >
              {intensity}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  sliderArea: { justifyContent: 'center' },
  slider: { height: SIZES.touchTarget },
  // Centres each number under its stop of the track.
  numbers: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: (THUMB_SIZE - SIZES.touchTarget) / 2,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  number: {
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
