import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/footnote';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

/** Tells the client, beside an input, who can read the entry. */
export function SharingNote(): ReactNode {
  const { t } = useTranslation();
  const careLink = useAppSelector(selectAccount)?.careLink;
  const text =
    careLink?.status === 'active'
      ? t('common.sharing.linked', { name: careLink.psychologistName })
      : t('common.sharing.unlinked');
  return <Footnote text={text} />;
}
