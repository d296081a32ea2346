import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/access/intro';
import { ExportCard } from '@/components/data-export/export-card';
import { ClientHeader } from '@/components/help/client-header';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectUnsentCount } from '@/store/outbox';

export default function DownloadScreen(): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <Screen header={<ClientHeader />}>
      <Intro title={t('dataExport.title')} description={t('dataExport.description')} />
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('dataExport.unsent', { count: unsentCount })}
        />
      )}
      <ExportCard format="pdf" />
      <ExportCard format="json" />
      <Footnote icon="lock-open-outline" text={t('dataExport.unprotected')} />
    </Screen>
  );
}
