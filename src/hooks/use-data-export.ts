import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { RequestError } from '@/services/api-error';
import { exportJson, exportPdf, type ExportedFile } from '@/store/data-export';

import { useAdapters } from './use-adapters';
import { useDateFormat } from './use-date-format';
import { useErrorMessage } from './use-error-message';
import { useIntensityName } from './use-intensity-name';
import { useIsConcealed } from './use-is-concealed';
import { useRequest } from './use-request';
import { useAppDispatch } from './use-store';

export type ExportFormat = 'pdf' | 'json';

export interface DataExport {
  /** A fraction from 0 to 1 while the export runs, otherwise null. */
  progress: number | null;
  files: ExportedFile[];
  errorMessage: string | null;
  startExport: () => void;
  shareFile: (file: ExportedFile) => void;
}

/** Makes the files of one format. A single file goes straight to the share sheet. */
export function useDataExport(format: ExportFormat): DataExport {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { shareSheet } = useAdapters();
  const formatDate = useDateFormat();
  const getIntensityName = useIntensityName();
  const getErrorMessage = useErrorMessage();
  const isConcealed = useIsConcealed();
  const exportRequest = useRequest();
  const sharing = useRequest();
  const abortController = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(0);
  const [files, setFiles] = useState<ExportedFile[]>([]);
  const [exportError, setExportError] = useState<string | null>(null);

  function shareFile({ uri, mimeType }: ExportedFile): void {
    void sharing.runRequest(() => shareSheet.shareFile(uri, mimeType));
  }

  async function createFiles(): Promise<void> {
    setProgress(0);
    setFiles([]);
    setExportError(null);
    sharing.clearError();
    abortController.current = new AbortController();
    const options = {
      signal: abortController.current.signal,
      onProgress: (fraction: number) => setProgress((current) => Math.max(current, fraction)),
    };
    const translator = { t, language: i18n.language, formatDate, getIntensityName };
    try {
      setFiles(
        await dispatch(format === 'pdf' ? exportPdf(translator, options) : exportJson(options)),
      );
    } catch (error) {
      setExportError(
        error instanceof RequestError ? getErrorMessage(error.apiError) : t('dataExport.failed'),
      );
    }
  }

  const shareOnlyFile = useEffectEvent(([file, ...otherFiles]: ExportedFile[]) => {
    // The share sheet would open on top of the app lock, or of another app.
    const isVisible = !isConcealed && AppState.currentState !== 'background';
    if (file && otherFiles.length === 0 && isVisible) shareFile(file);
  });

  useEffect(() => shareOnlyFile(files), [files]);
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    progress: exportRequest.isRunning ? progress : null,
    files,
    errorMessage: exportError ?? (sharing.error && t('dataExport.shareFailed')),
    startExport: () => void exportRequest.runRequest(createFiles),
    shareFile,
  };
}
