import type { ComponentProps, ReactNode } from 'react';

import { ClientHeader } from '@/components/help/client-header';
import { Button, type ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';

interface InvitationMessageProps extends ComponentProps<typeof EmptyState> {
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An invitation that cannot be used now: why, and the way forward. */
export function InvitationMessage({
  action,
  secondaryAction,
  ...message
}: InvitationMessageProps): ReactNode {
  useAnnouncement(message.title);
  return (
    <Screen
      header={<ClientHeader />}
      footer={
        <>
          <Button {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </>
      }
    >
      <EmptyState {...message} />
    </Screen>
  );
}
