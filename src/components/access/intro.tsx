import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** A screen's title and the sentence under it. */
export function Intro({ title, description }: { title: string; description?: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <Heading>{title}</Heading>
      {description ? <Text color="textSecondary">{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
});
