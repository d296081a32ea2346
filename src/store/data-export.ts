/** Makes a client's export files. Both formats work without the current consent. */
import { countDaysBetween, getTimestampDay, getToday } from '@/domain/days';
import { createPartReader, type PageLoader } from '@/domain/journal-parts';
import { createRequestHeaders } from '@/services/api-client';
import { buildJournalDocument, describePeriod, type Translator } from '@/services/journal-document';
import type { AcceptedConsent } from '@/types/api';

import { syncOutbox } from './outbox';
import { sendRequest } from './send-request';
import { selectAccount, selectToken } from './session';
import type { AppThunk } from './types';

const PAGE_SIZE = 100;

export interface ExportedFile {
  uri: string;
  mimeType: 'application/json' | 'application/pdf';
  /** The days that a part of the journal covers. */
  period: string | null;
}

export interface ExportOptions {
  /** Stops a PDF export before its next request. */
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/**
 * Sends what the outbox still holds, and resolves to the day of the first consent. Its request also
 * reveals an ended session or a Wi-Fi login page, which a file download cannot tell from data.
 */
function prepareExport(): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { items } = await dispatch(
      sendRequest<{ items: AcceptedConsent[] }>({ method: 'GET', url: '/consents' }),
    );
    await dispatch(syncOutbox());
    return getTimestampDay(items.at(-1)?.acceptedAt ?? getToday());
  };
}

/** Runs `writeFile`. A file that is finished after sign-out or deletion is removed again. */
function writeAccountFile(
  accountId: string | undefined,
  writeFile: () => Promise<string>,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { exportFiles }) => {
    const uri = await writeFile();
    if (selectAccount(getState())?.id === accountId) return uri;
    await exportFiles.deleteTemporaryFiles();
    throw new Error('accountId is no longer the signed-in account');
  };
}

export function exportJson({ onProgress }: ExportOptions): AppThunk<Promise<ExportedFile[]>> {
  return async (dispatch, getState, { apiBaseUrl, exportFiles }) => {
    const accountId = selectAccount(getState())?.id;
    await dispatch(prepareExport());
    const downloadFile = () =>
      exportFiles.downloadFile({
        url: `${apiBaseUrl}/account/export`,
        headers: createRequestHeaders(selectToken(getState())),
        fileName: `entretempo-${getToday()}.json`,
        onProgress: (receivedBytes, totalBytes) => {
          if (totalBytes) onProgress(receivedBytes / totalBytes);
        },
      });
    const uri = await dispatch(writeAccountFile(accountId, downloadFile));
    return [{ uri, mimeType: 'application/json', period: null }];
  };
}

/** Resolves to one PDF for each part of the journal, newest first. */
export function exportPdf(
  translator: Translator,
  { signal, onProgress }: ExportOptions,
): AppThunk<Promise<ExportedFile[]>> {
  return async (dispatch, getState, { exportFiles }) => {
    const accountId = selectAccount(getState())?.id;
    const today = getToday();
    const dayCount = Math.max(1, countDaysBetween(await dispatch(prepareExport()), today));

    function createPageLoader(url: string): PageLoader {
      return async (cursor) => {
        if (signal.aborted) throw new Error('signal was aborted');
        const params = { cursor, limit: PAGE_SIZE };
        const page = await dispatch(
          sendRequest<Awaited<ReturnType<PageLoader>>>({ method: 'GET', url, params }),
        );
        const newestDay = page.items[0]?.day;
        if (newestDay) onProgress(Math.min(1, countDaysBetween(newestDay, today) / dayCount));
        return page;
      };
    }

    const readPart = createPartReader(
      createPageLoader('/account/export/checkins'),
      createPageLoader('/account/export/thoughtlogs'),
    );
    const files: ExportedFile[] = [];
    for (;;) {
      const { entries, isLast } = await readPart();
      const suffix = isLast && files.length === 0 ? '' : `-${files.length + 1}`;
      const printPart = () =>
        exportFiles.printPdf(
          buildJournalDocument(entries, translator),
          `entretempo-${today}${suffix}.pdf`,
        );
      const uri = await dispatch(writeAccountFile(accountId, printPart));
      files.push({ uri, mimeType: 'application/pdf', period: describePeriod(entries, translator) });
      if (isLast) return files;
    }
  };
}
