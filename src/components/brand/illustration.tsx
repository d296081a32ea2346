import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Icon, type IconName } from '@/components/ui/icon';
import { TONES, type Tone } from '@/components/ui/tones';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Emotion } from '@/types/api';

interface Scene {
  tone: Tone;
  front: Emotion;
  back: Emotion;
  icon: IconName;
}

const SCENES = {
  thoughts: { tone: 'primary', front: 'anxiety', back: 'joy', icon: 'create-outline' },
  calendar: { tone: 'primary', front: 'sadness', back: 'joy', icon: 'calendar-outline' },
  people: { tone: 'primary', front: 'joy', back: 'sadness', icon: 'people-outline' },
  invitation: { tone: 'primary', front: 'joy', back: 'anxiety', icon: 'mail-outline' },
  done: { tone: 'primary', front: 'joy', back: 'indifference', icon: 'checkmark' },
  private: { tone: 'primary', front: 'indifference', back: 'joy', icon: 'lock-closed-outline' },
  signIn: { tone: 'primary', front: 'joy', back: 'sadness', icon: 'key-outline' },
  search: { tone: 'neutral', front: 'indifference', back: 'anxiety', icon: 'search-outline' },
  waiting: { tone: 'warning', front: 'indifference', back: 'sadness', icon: 'time-outline' },
  offline: { tone: 'neutral', front: 'anxiety', back: 'sadness', icon: 'cloud-offline-outline' },
  error: { tone: 'warning', front: 'sadness', back: 'anxiety', icon: 'alert' },
} as const satisfies Record<string, Scene>;

export type IllustrationScene = keyof typeof SCENES;

/** Two glyphs and an icon on a tinted tile, for empty and error states. */
export function Illustration({ scene }: { scene: IllustrationScene }): ReactNode {
  const theme = useTheme();
  const { tone, front, back, icon } = SCENES[scene];
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: theme[background] }]}>
      <View style={styles.back}>
        <EmotionGlyph emotion={back} size={68} />
      </View>
      <View style={styles.front}>
        <EmotionGlyph emotion={front} size={90} />
      </View>
      <View
        style={[styles.icon, { backgroundColor: theme.surface, borderColor: theme.background }]}
      >
        <Icon name={icon} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 190, height: 148, borderRadius: 44 },
  back: { position: 'absolute', top: 18, right: 18, transform: [{ rotate: '10deg' }] },
  front: { position: 'absolute', bottom: 18, left: 18, transform: [{ rotate: '-8deg' }] },
  icon: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
});
