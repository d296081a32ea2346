import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientSummary } from '@/types/api';

const CODE_LENGTH = 4;

/** Names a client by the alias or, without one, by a stable code taken from `linkId`. */
export function useClientLabel(): (client: Pick<ClientSummary, 'alias' | 'linkId'>) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ alias, linkId }) =>
      alias ?? t('clients.unnamed', { code: linkId.slice(-CODE_LENGTH).toUpperCase() }),
    [t],
  );
}
