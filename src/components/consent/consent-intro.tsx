import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '@/components/access/fact-list';
import { Intro } from '@/components/access/intro';
import { useActiveLink } from '@/hooks/use-active-link';

/** The title and the three facts that matter most, above the full text. */
export function ConsentIntro({ isLaterVersion }: { isLaterVersion: boolean }): ReactNode {
  const { t } = useTranslation();
  const link = useActiveLink();
  const sharingSummary = link
    ? t('consent.summary.shared', { name: link.psychologistName })
    : t('consent.summary.unshared');
  return (
    <>
      {isLaterVersion ? (
        <Intro title={t('consent.updatedTitle')} description={t('consent.updatedDescription')} />
      ) : (
        <Intro title={t('consent.title')} />
      )}
      <FactList
        facts={[
          { icon: 'eye-outline', text: sharingSummary },
          { icon: 'shield-checkmark-outline', text: t('consent.summary.noTracking') },
          { icon: 'trash-outline', text: t('consent.summary.control') },
        ]}
      />
    </>
  );
}
