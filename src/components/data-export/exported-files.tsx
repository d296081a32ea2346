import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExportedFile } from '@/store/data-export';

interface ExportedFilesProps {
  files: ExportedFile[];
  onShare: (file: ExportedFile) => void;
}

/** The parts of a long journal, each of which opens the share sheet. */
export function ExportedFiles({ files, onShare }: ExportedFilesProps): ReactNode {
  const { t } = useTranslation();
  const message = t('dataExport.pdf.parts', { fileCount: files.length });
  useAnnouncement(message);
  return (
    <>
      <Notice icon="checkmark-circle" message={message} />
      <View>
        {files.map((file, index) => (
          <View key={file.uri}>
            {index > 0 && <Divider />}
            <ListRow
              label={t('dataExport.pdf.part', { partNumber: index + 1 })}
              description={file.period ?? undefined}
              trailing={<Icon name="share-outline" color="primary" />}
              onPress={() => onShare(file)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
