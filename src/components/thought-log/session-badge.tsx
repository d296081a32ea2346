import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

export function SessionBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="primary" icon="bookmark" label={t('thoughts.fields.flaggedForSession')} />;
}
