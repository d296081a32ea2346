import type { ComponentProps, ReactNode } from 'react';

import { Wordmark } from '@/components/brand/wordmark';
import { ClientHeader } from '@/components/help/client-header';
import { EmergencySheetProvider } from '@/components/help/emergency-sheet-provider';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  footer?: ReactNode;
}

/** A whole screen that stands in for the app: one message, its action and the help button. */
export function MessageScreen({ footer, ...message }: MessageScreenProps): ReactNode {
  return (
    // The lock, a crash and a storage error render outside the navigator's provider.
    <EmergencySheetProvider>
      <Screen header={<ClientHeader leading={<Wordmark />} />} footer={footer}>
        <EmptyState {...message} />
      </Screen>
    </EmergencySheetProvider>
  );
}
