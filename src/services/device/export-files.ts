/** Exports are unencrypted, so they exist only in the cache, which is never backed up. */
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { ExportFiles } from '@/services/adapters';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print writes here on both platforms. A failed or interrupted print leaves its file behind.
const PRINT_DIRECTORY_NAME = 'Print';

// Measured from the last received bytes, so a large export on a slow connection still completes.
const IDLE_TIMEOUT_MS = 15_000;

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Applied on iOS only. Android takes the margins from the document's @page rule.
const PAGE_MARGINS_POINTS = { top: 48, right: 48, bottom: 48, left: 48 };

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function prepareDestination(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteIfExists(file);
  return file;
}

export const exportFiles: ExportFiles = {
  async downloadFile({ url, headers, fileName, onProgress }) {
    const destination = prepareDestination(fileName);
    const controller = new AbortController();
    const startTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    let timer = startTimer();
    try {
      await File.downloadFileAsync(url, destination, {
        headers,
        signal: controller.signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          clearTimeout(timer);
          timer = startTimer();
          // totalBytes is -1 when the response has no Content-Length.
          onProgress(bytesWritten, totalBytes > 0 ? totalBytes : null);
        },
      });
      return destination.uri;
    } catch (error) {
      // Android streams into the destination, so a failure leaves part of the file.
      deleteIfExists(destination);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  },

  async printPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: PAGE_MARGINS_POINTS,
      // Android's WebView would apply the phone's font scale, and overflow the label columns.
      textZoom: 100,
    });
    const destination = prepareDestination(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  },

  async deleteTemporaryFiles() {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
