import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { EMOTIONS } from '@/domain/emotions';
import { useAnimatedTarget } from '@/hooks/use-animation';
import { useTheme } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';
import type { Emotion } from '@/types/api';

import { EmotionGlyph } from './emotion-glyph';

/** The width of the longest emotion name at font scale 1, with a little air. */
const LABEL_WIDTH = 64;
/** The picker is wider than its card's content, so that five chips fit on a small phone. */
const CARD_INSET = 6;

type ChipRole = 'button' | 'radio' | 'checkbox';

interface EmotionPickerProps {
  label: string;
  /** `radio` chooses one, `checkbox` several, and `button` acts at once. */
  chipRole: ChipRole;
  selectedEmotions?: readonly Emotion[];
  onPress: (emotion: Emotion) => void;
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * (SPACING.screen + CARD_INSET);
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return [5, 3].find((columnCount) => rowWidth / columnCount >= labelWidth) ?? 2;
}

/** The five emotions as chips inside a `Card`. They wrap to more rows before a name breaks. */
export function EmotionPicker({
  label,
  chipRole,
  selectedEmotions = [],
  onPress,
}: EmotionPickerProps): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.row}
    >
      {EMOTIONS.map((emotion) => (
        <View key={emotion} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <EmotionChip
            emotion={emotion}
            role={chipRole}
            isSelected={selectedEmotions.includes(emotion)}
            onPress={() => {
              playSelectionHaptic();
              onPress(emotion);
            }}
          />
        </View>
      ))}
    </View>
  );
}

interface EmotionChipProps {
  emotion: Emotion;
  role: ChipRole;
  isSelected: boolean;
  onPress: () => void;
}

function EmotionChip({ emotion, role, isSelected, onPress }: EmotionChipProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const name = t(`emotions.names.${emotion}`);
  const scale = useAnimatedTarget(isSelected ? 1.1 : 1);

  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      {isSelected && (
        <View
          style={[
            styles.selection,
            { backgroundColor: theme.emotions[emotion].fills[0], borderColor: theme.text },
          ]}
        />
      )}
      <Animated.View style={{ transform: [{ scale }] }}>
        <EmotionGlyph emotion={emotion} size={role === 'button' ? 50 : 42} />
      </Animated.View>
      <Text variant="captionBold" centered style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.xs,
    marginHorizontal: CARD_INSET - SPACING.card,
  },
  chip: { alignItems: 'center', gap: 6, paddingVertical: 10 },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.button },
  name: { fontSize: 11, letterSpacing: -0.1 },
});
