import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/domain/days';
import { updatePreferences } from '@/store/preferences';
import { signOut } from '@/store/session';
import { openLink } from '@test/helpers/access-steps';
import { performAction } from '@test/helpers/app-idle';
import { completeCheckIn, createClientPhone, launchToday } from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp } from '@test/helpers/render-app';
import type { TestAdapters } from '@test/helpers/test-adapters';

const PDF_URI = 'file:///exports/entretempo-2027-01-21.pdf';

async function launchDownload() {
  const context = await createClientPhone();
  return { ...context, app: await renderApp(context.phone, { url: '/my-data/download' }) };
}

/** Resolves to the printed text, with one space in place of any markup. */
async function createPdf(phone: TestAdapters) {
  await pressButton('Create PDF');
  await screen.findByText('The file is ready.');
  return phone.exportFiles.printPdf.mock.lastCall?.[0].replace(/(<[^>]*>|\s)+/g, ' ');
}

/** Starts a PDF export, and resolves to a function that lets the printing finish. */
async function startSlowPrint(phone: TestAdapters) {
  let resolvePrint: (uri: string) => void;
  phone.exportFiles.printPdf.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrint = resolve)),
  );
  await pressButton('Create PDF');
  await waitFor(() => expect(phone.exportFiles.printPdf).toHaveBeenCalled());
  return () => act(async () => resolvePrint(PDF_URI));
}

describe('PDF', () => {
  it('prints the days and clock times of the entries, oldest first, and shares the file', async () => {
    const { server, client, phone } = await launchDownload();
    server.addCheckIn(client, { day: '2027-01-01', updatedAt: '2027-01-01T00:30:00.000+09:00' });
    server.addThoughtLog(client, { occurredAt: '2026-12-31T22:30:00.000-03:00' });

    const text = await createPdf(phone);

    expect(text).toMatch(
      /December 2026 .*Thu 31 22:30 Thought log .*January 2027 .*Fri 1 00:30 Joy/,
    );
    expect(phone.shareSheet.shareFile.mock.calls).toEqual([[PDF_URI, 'application/pdf']]);
  });

  it('says so when the journal is empty', async () => {
    const { phone } = await launchDownload();

    expect(await createPdf(phone)).toContain('There are no entries yet.');
  });

  it('offers a long journal in parts', async () => {
    const { server, client, phone } = await launchDownload();
    const text = 'a'.repeat(2000);
    for (let index = 0; index < 120; index += 1) {
      const occurredAt = `${addDays('2026-12-31', -index * 3)}T12:00:00.000-03:00`;
      server.addThoughtLog(client, { occurredAt, situation: text, automaticThought: text });
    }
    await pressButton('Create PDF');

    await pressButton(/Part 2/);

    expect(phone.shareSheet.shareFile.mock.calls).toEqual([
      ['file:///exports/entretempo-2027-01-21-2.pdf', 'application/pdf'],
    ]);
  });

  it('prints nothing when a page fails to load', async () => {
    const { server, phone } = await launchDownload();
    server.faults.dropRequest({ path: /thoughtlogs$/, count: Infinity });

    await pressButton('Create PDF');

    await screen.findByText('Check your internet connection and try again.');
    expect(phone.exportFiles.printPdf).not.toHaveBeenCalled();
  });

  it('shares the same file after the share sheet failed', async () => {
    const { phone } = await launchDownload();
    phone.shareSheet.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Create PDF');
    await screen.findByText(/The share sheet did not open/);

    await pressButton('Save or share the PDF');

    expect(phone.shareSheet.shareFile).toHaveBeenCalledTimes(2);
    expect(phone.exportFiles.printPdf).toHaveBeenCalledTimes(1);
  });

  it('opens no share sheet while the app lock hides the app', async () => {
    const { phone, app } = await launchDownload();
    await performAction(() => app.store.dispatch(updatePreferences({ isAppLockEnabled: true })));
    phone.deviceAuthenticator.authenticateUser.mockResolvedValue(false);
    const finishPrint = await startSlowPrint(phone);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 60_000);
    await setAppState('active');

    await finishPrint();

    await screen.findByText('The file is ready.', { includeHiddenElements: true });
    expect(phone.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('opens no share sheet from the background', async () => {
    const { phone } = await launchDownload();
    const finishPrint = await startSlowPrint(phone);
    await setAppState('background');

    await finishPrint();

    await screen.findByText('The file is ready.');
    expect(phone.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('removes a file that is finished after sign-out', async () => {
    const { phone, app } = await launchDownload();
    const finishPrint = await startSlowPrint(phone);
    await performAction(() => app.store.dispatch(signOut()));
    phone.exportFiles.deleteTemporaryFiles.mockClear();

    await finishPrint();

    expect(phone.exportFiles.deleteTemporaryFiles).toHaveBeenCalled();
    expect(phone.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe('JSON', () => {
  it('shows the progress of the download', async () => {
    const { phone } = await launchDownload();
    phone.exportFiles.downloadFile.mockImplementation(({ onProgress }) => {
      onProgress(300, 1200);
      return new Promise(() => undefined);
    });

    await pressButton('Download JSON');

    expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeVisible();
  });

  it('does not save a Wi-Fi login page as the export', async () => {
    const { server, phone } = await launchDownload();
    server.faults.respondWithHtml({ count: Infinity });

    await pressButton('Download JSON');

    await screen.findByText('Check your internet connection and try again.');
    expect(phone.exportFiles.downloadFile).not.toHaveBeenCalled();
  });

  it('reports a download that broke off', async () => {
    const { phone } = await launchDownload();
    phone.exportFiles.downloadFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Download JSON');

    await screen.findByText(/The file could not be made/);
    expect(phone.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

it('names unsent entries, and sends them before it exports', async () => {
  const { server, phone } = await launchToday();
  server.faults.respondWith({ status: 429, headers: { 'retry-after': '600' } }, { method: 'PUT' });
  await completeCheckIn({ note: 'before exam' });
  await openLink('/my-data/download');
  await screen.findByText(/1 entry is still waiting to sync/);

  const text = await createPdf(phone);

  expect(text).toContain('before exam');
  expect(screen.queryByText(/still waiting to sync/)).toBeNull();
});
