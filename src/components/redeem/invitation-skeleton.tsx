import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClientHeader } from '@/components/help/client-header';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/theme';

export function InvitationSkeleton(): ReactNode {
  return (
    <Screen header={<ClientHeader />}>
      <Skeleton>
        <SkeletonBlock width="85%" height={36} radius={12} />
        <Card style={styles.card}>
          <SkeletonBlock width={44} height={44} radius={RADIUS.input} />
          <View style={[styles.lines, styles.labels]}>
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="40%" />
          </View>
        </Card>
        <View style={styles.lines}>
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </View>
        {['email', 'password'].map((fieldName) => (
          <View key={fieldName} style={styles.lines}>
            <SkeletonBlock width={72} />
            <SkeletonBlock height={52} radius={RADIUS.input} />
          </View>
        ))}
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { gap: SPACING.sm },
  labels: { flex: 1 },
});
