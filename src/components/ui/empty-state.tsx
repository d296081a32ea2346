import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationScene } from '@/components/brand/illustration';
import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './button';
import { Heading, Text } from './text';

interface EmptyStateProps {
  scene: IllustrationScene;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills a page that has nothing to show, and says what to do next. */
export function EmptyState({ scene, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration scene={scene} />
      <Heading variant="heading" centered style={styles.title}>
        {title}
      </Heading>
      <Text color="textSecondary" centered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  title: { marginTop: SPACING.md },
  action: { marginTop: SPACING.md, minWidth: 208, maxWidth: '100%' },
});
