import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThoughtLogDetail } from '@/components/thought-log/thought-log-detail';

export default function ThoughtLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThoughtLogDetail key={id} id={id} />;
}
