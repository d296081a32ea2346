/** Export files held in memory, and a share sheet that saves them as browser downloads. */
import type { ExportFiles, ShareSheet } from '@/services/adapters';

import { appendRecord, throwIfFailing, updateState } from './state';

const fileNamesByUri = new Map<string, string>();

function createFile(content: Blob, fileName: string): string {
  const uri = URL.createObjectURL(content);
  fileNamesByUri.set(uri, fileName);
  appendRecord('temporaryFileNames', fileName);
  return uri;
}

export const exportFiles: ExportFiles = {
  async downloadFile({ url, headers, fileName, onProgress }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const content = await response.blob();
    onProgress(content.size, content.size);
    return createFile(content, fileName);
  },
  // A page cannot write a PDF, so the file holds the HTML that a phone would print.
  async printPdf(html, fileName) {
    throwIfFailing('printPdf');
    updateState({ printedHtml: html });
    return createFile(new Blob([html], { type: 'text/html' }), `${fileName}.html`);
  },
  async deleteTemporaryFiles() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
    updateState({ temporaryFileNames: [] });
  },
};

export const shareSheet: ShareSheet = {
  async shareText(message) {
    appendRecord('sharedMessages', message);
  },
  async shareFile(uri) {
    throwIfFailing('shareFile');
    const fileName = fileNamesByUri.get(uri);
    if (!fileName) throw new Error(`No temporary file has uri ${uri}`);
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    appendRecord('sharedFileNames', fileName);
  },
};
