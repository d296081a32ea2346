import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/types/api';

import { useAdapters } from './use-adapters';
import { useDateFormat } from './use-date-format';
import { useRequest } from './use-request';

interface InvitationSharing {
  shareInvitation: () => void;
  errorMessage: string | undefined;
}

/** The message can show on a lock screen, so it names no person, alias or therapy. */
export function useShareInvitation({ url, expiresAt }: Invitation): InvitationSharing {
  const { t } = useTranslation();
  const { shareSheet } = useAdapters();
  const formatDate = useDateFormat();
  const { runRequest, error } = useRequest();

  return {
    shareInvitation() {
      const date = formatDate(expiresAt, 'dayMonthTime');
      void runRequest(() => shareSheet.shareText(t('invitations.share.message', { url, date })));
    },
    errorMessage: error ? t('invitations.share.failed') : undefined,
  };
}
