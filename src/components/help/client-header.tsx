import type { ReactNode } from 'react';

import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

import { HelpButton } from './help-button';

/** The header of every screen that a client can see: `leading` and the help button. */
export function ClientHeader({ leading = <BackButton /> }: { leading?: ReactNode }): ReactNode {
  return <ScreenHeader leading={leading} trailing={<HelpButton />} />;
}
