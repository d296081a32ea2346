import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { ClientSummary } from '@/types/api';

export function ClientStatusBadge({ status }: Pick<ClientSummary, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`clients.status.${status}`)}
      tone={status === 'active' ? 'primary' : 'neutral'}
    />
  );
}
