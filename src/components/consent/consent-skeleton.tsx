import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

const SECTION_COUNT = 3;

export function ConsentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" height={36} radius={12} />
      <SkeletonBlock height={126} radius={RADIUS.card} />
      <Card style={styles.card}>
        {Array.from({ length: SECTION_COUNT }, (_, index) => (
          <View key={index} style={styles.section}>
            <SkeletonBlock width="55%" height={22} />
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="70%" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 24 },
  section: { gap: SPACING.md },
});
