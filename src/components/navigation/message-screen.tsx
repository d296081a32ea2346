import type { ComponentProps, ReactNode } from 'react';

import { Wordmark } from '@/components/brand/wordmark';
import { ClientHeader } from '@/components/help/client-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  footer?: ReactNode;
}

/** A whole screen that stands in for the app: one message, its action and the help button. */
export function MessageScreen({ footer, ...message }: MessageScreenProps): ReactNode {
  return (
    <Screen header={<ClientHeader leading={<Wordmark />} />} footer={footer}>
      <EmptyState {...message} />
    </Screen>
  );
}
