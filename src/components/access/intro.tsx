import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationScene } from '@/components/brand/illustration';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

interface IntroProps {
  title: string;
  description?: string;
  /** Shown only where the form below still fits on the screen. */
  scene?: IllustrationScene;
}

/** A screen's title and the sentence under it. */
export function Intro({ title, description, scene }: IntroProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {scene && height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <View style={styles.illustration}>
          <Illustration scene={scene} />
        </View>
      )}
      <Heading>{title}</Heading>
      {description ? <Text color="textSecondary">{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
  illustration: { marginTop: SPACING.xs, marginBottom: SPACING.screen },
});
