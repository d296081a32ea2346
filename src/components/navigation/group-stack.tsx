import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from './screen-options';

/** The layout of a route directory that exists only so that one guard covers its screens. */
export function GroupStack(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
