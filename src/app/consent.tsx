import type { ReactNode } from 'react';

import { ConsentScreen } from '@/components/consent/consent-screen';

export default function ConsentRoute(): ReactNode {
  return <ConsentScreen />;
}
