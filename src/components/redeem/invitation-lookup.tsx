import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import { useActiveLink } from '@/hooks/use-active-link';
import { useAppSelector } from '@/hooks/use-store';
import { toApiError } from '@/services/api-error';
import { useGetInvitationPreviewQuery } from '@/store/api/invitations';
import { selectAccount } from '@/store/session';

import { AcceptInvitation } from './accept-invitation';
import { ExistingLink } from './existing-link';
import { InvitationFailure } from './invitation-failure';
import { InvitationSkeleton } from './invitation-skeleton';
import { RedeemForm } from './redeem-form';

/** Checks `code` with the server and shows what a visitor or a client can do with it. */
export function InvitationLookup({ code }: { code: string | null }): ReactNode {
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const link = useActiveLink();
  const query = useGetInvitationPreviewQuery(code ?? skipToken);
  const psychologistName = query.currentData?.psychologistName;

  // A preview outranks a later refusal. After a redeem whose response was lost the code reads as
  // used, and only sending the same form again returns the account.
  if (code === null || psychologistName === undefined) {
    if (code !== null && !query.error) return <InvitationSkeleton />;
    return (
      <InvitationFailure
        error={code === null ? { code: 'invitation_invalid' } : toApiError(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }

  if (!isSignedIn) return <RedeemForm code={code} psychologistName={psychologistName} />;
  if (!link) return <AcceptInvitation code={code} psychologistName={psychologistName} />;
  return <ExistingLink linkedName={link.psychologistName} inviterName={psychologistName} />;
}
