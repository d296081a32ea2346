/** Runs on the in-memory file system that expo-file-system ships for Jest. */
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { exportFiles } from '@/services/device/export-files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}

function writePrintOutput(content) {
  const file = new File(Paths.cache, 'Print', 'generated.pdf');
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri };
}

/** Starts a download that the test drives. Like Android, it writes to the file from the start. */
function startDownload() {
  const transfer = { onProgress: jest.fn() };
  jest.spyOn(File, 'downloadFileAsync').mockImplementation((_url, file, options) => {
    file.write('{');
    return new Promise((resolve, reject) => {
      Object.assign(transfer, { options, complete: () => resolve(file), fail: reject });
      options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  });
  transfer.result = exportFiles.downloadFile({
    url: 'https://api.example.com/account/export',
    headers: { Authorization: 'Bearer token' },
    fileName: 'data.json',
    onProgress: transfer.onProgress,
  });
  return transfer;
}

beforeEach(() => {
  jest.useFakeTimers();
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => writePrintOutput(html));
});

test('a download sends its headers and returns the named file', async () => {
  const transfer = startDownload();

  transfer.complete();

  expect(new File(await transfer.result)).toMatchObject({ name: 'data.json', exists: true });
  expect(transfer.options.headers).toEqual({ Authorization: 'Bearer token' });
});

test('progress has a null total when the length is unknown', () => {
  const transfer = startDownload();

  transfer.options.onProgress({ bytesWritten: 10, totalBytes: -1 });
  transfer.options.onProgress({ bytesWritten: 20, totalBytes: 40 });

  expect(transfer.onProgress.mock.calls).toEqual([
    [10, null],
    [20, 40],
  ]);
});

test('a download that receives nothing for 15 seconds rejects', async () => {
  const transfer = startDownload();

  jest.advanceTimersByTime(15_000);

  await expect(transfer.result).rejects.toThrow('Aborted');
});

test('a slow download continues while bytes arrive', async () => {
  const transfer = startDownload();

  jest.advanceTimersByTime(14_000);
  transfer.options.onProgress({ bytesWritten: 10, totalBytes: 40 });
  jest.advanceTimersByTime(14_000);
  transfer.complete();

  await expect(transfer.result).resolves.toContain('data.json');
});

test('a failed download leaves no partial file', async () => {
  const transfer = startDownload();

  transfer.fail(new Error('Connection reset'));

  await expect(transfer.result).rejects.toThrow('Connection reset');
  expect(listFileNames()).toEqual([]);
});

test('printing again replaces the PDF and leaves no other copy', async () => {
  await exportFiles.printPdf('first', 'journal.pdf');

  const uri = await exportFiles.printPdf('second', 'journal.pdf');

  expect(await new File(uri).text()).toBe('second');
  expect(listFileNames()).toEqual(['journal.pdf']);
});

test('a PDF ignores the phone’s font scale', async () => {
  await exportFiles.printPdf('journal', 'journal.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('deleting temporary files removes exports and interrupted prints only', async () => {
  await exportFiles.printPdf('journal', 'journal.pdf');
  writePrintOutput('interrupted');
  new File(Paths.cache, 'font.ttf').create();

  await exportFiles.deleteTemporaryFiles();

  expect(listFileNames()).toEqual(['font.ttf']);
});

test('deleting temporary files succeeds when there are none', async () => {
  await expect(exportFiles.deleteTemporaryFiles()).resolves.toBeUndefined();
});
