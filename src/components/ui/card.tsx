import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({ background = 'surface', style, ...props }: CardProps): ReactNode {
  const theme = useTheme();
  return <View style={[styles.card, { backgroundColor: theme[background] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, gap: SPACING.md, borderRadius: RADIUS.card },
});
