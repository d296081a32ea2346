import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useDataExport, type ExportFormat } from '@/hooks/use-data-export';

import { ExportProgress } from './export-progress';
import { ExportedFiles } from './exported-files';

const FORMATS = {
  pdf: { icon: 'book-outline', variant: 'primary' },
  json: { icon: 'code-slash-outline', variant: 'secondary' },
} as const;

export function ExportCard({ format }: { format: ExportFormat }): ReactNode {
  const { t } = useTranslation();
  const { progress, files, errorMessage, startExport, shareFile } = useDataExport(format);
  const { icon, variant } = FORMATS[format];
  const [firstFile] = files;

  return (
    <Card>
      <View style={styles.header}>
        <Avatar icon={icon} />
        <Heading variant="heading" style={styles.title}>
          {t(`dataExport.${format}.title`)}
        </Heading>
      </View>
      <Text color="textSecondary">{t(`dataExport.${format}.description`)}</Text>
      {progress !== null && <ExportProgress fraction={progress} />}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {files.length > 1 ? (
        <ExportedFiles files={files} onShare={shareFile} />
      ) : (
        <>
          {firstFile && !errorMessage && (
            <Notice icon="checkmark-circle" message={t('dataExport.ready')} />
          )}
          <Button
            variant={variant}
            icon={firstFile ? 'share-outline' : 'download-outline'}
            label={t(firstFile ? `dataExport.${format}.share` : `dataExport.${format}.action`)}
            busy={progress !== null}
            onPress={() => (firstFile ? shareFile(firstFile) : startExport())}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
