import type { ReactNode } from 'react';

import { ThoughtLogCardSkeleton } from '@/components/thought-log/thought-log-card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADIUS, SIZES } from '@/constants/theme';

/** The shapes of the client's name, the tabs, the chart's card and a thought log. */
export function ClientDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="48%" height={28} />
      <SkeletonBlock width="68%" />
      <SkeletonBlock height={SIZES.touchTarget} radius={RADIUS.button} />
      <SkeletonBlock height={300} radius={RADIUS.card} />
      <ThoughtLogCardSkeleton />
    </Skeleton>
  );
}
