import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { findHomeTab } from '@test/helpers/access-steps';
import { createClientPhone } from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { fillField, findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import {
  createLockedPhone,
  enableLock,
  launchUnlocked,
  LOCK_TITLE,
  NOTE,
} from '@test/helpers/lock-steps';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import type { TestAdapters } from '@test/helpers/test-adapters';
import { createMemoryServer } from '@test/memory-server';

async function leaveApp(milliseconds: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await setAppState('active');
}

async function unlockApp(phone: TestAdapters) {
  phone.deviceAuthenticator.authenticateUser.mockResolvedValueOnce(true);
  await pressButton('Unlock');
}

describe('at launch', () => {
  it('hides the journal from the eye and from screen readers until the owner unlocks', async () => {
    const { phone } = await createLockedPhone();

    await renderApp(phone);

    expect(await screen.findByText(NOTE, { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByText(NOTE)).toBeNull();
    await unlockApp(phone);
    expect(await screen.findByText(NOTE)).toBeVisible();
  });

  it('waits for the foreground to prompt, if the user left while the app started', async () => {
    const { phone, authenticateUser } = await createLockedPhone();
    await setAppState('background');
    await renderApp(phone);
    await findHeading(LOCK_TITLE);
    expect(authenticateUser).not.toHaveBeenCalled();

    await setAppState('active');

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('locks for a psychologist', async () => {
    const server = createMemoryServer();
    const phone = await createSignedInPhone(server, server.createPsychologist());
    await enableLock(phone);
    phone.deviceAuthenticator.authenticateUser.mockResolvedValue(false);

    await renderApp(phone, { url: '/profile' });

    await findHeading(LOCK_TITLE);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('locks when the storage opens only after a retry', async () => {
    const { phone } = await createLockedPhone();
    phone.secureStore.injectFailure('read', { count: 1 });
    await renderApp(phone);

    await pressButton('Retry');

    await findHeading(LOCK_TITLE);
  });

  it('opens when the passcode was removed, and says so in Settings', async () => {
    const { phone } = await createLockedPhone();
    phone.deviceAuthenticator.isAvailable.mockResolvedValue(false);

    await renderApp(phone, { url: '/settings' });

    expect(await screen.findByText(/This phone has no screen lock/)).toBeVisible();
  });
});

describe('while locked', () => {
  it('offers emergency help', async () => {
    await renderApp((await createLockedPhone()).phone);

    await pressButton('Need help now?');

    expect(await screen.findByRole('button', { name: 'Call 188' })).toBeVisible();
  });

  it('stays locked when the prompt throws, and lets the owner sign out', async () => {
    const { phone, authenticateUser } = await createLockedPhone();
    authenticateUser.mockRejectedValue(new Error('No foreground activity'));
    await renderApp(phone);
    await screen.findByText(/could not check it is you/);

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeVisible();
    expect(screen.queryByText(NOTE, { includeHiddenElements: true })).toBeNull();
  });

  it('locks again at the next launch after a sign-out that failed', async () => {
    const { phone } = await createLockedPhone();
    const app = await renderApp(phone);
    await pressButton('Sign out');
    phone.secureStore.injectFailure('write');
    await pressDialogButton('Sign out');
    await screen.findByText(/Something went wrong/);
    phone.secureStore.clearFailures();
    app.unmount();

    await renderApp(phone);

    expect(await findHeading(LOCK_TITLE)).toBeVisible();
  });

  it('shows Welcome when the account was deleted on another phone', async () => {
    const { server, client } = await launchUnlocked();
    server.sendAs(client, 'DELETE', '/account');

    await leaveApp(60_000);

    expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeVisible();
  });

  it('announces nothing of the hidden screen', async () => {
    const { phone, server } = await createLockedPhone();
    server.faults.dropRequest({ count: Infinity });
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderApp(phone, { url: '/my-consent' });

    await screen.findByText('No connection', { includeHiddenElements: true });
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('leaves the app on the back button', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await renderApp((await createLockedPhone()).phone);

      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

      expect(exitApp).toHaveBeenCalled();
      await findHeading(LOCK_TITLE);
    });
  }
});

describe('in the background', () => {
  it('hides the journal before the app can return', async () => {
    await launchUnlocked();
    await screen.findByText(NOTE);

    await setAppState('background');

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it('returns without a prompt in under a minute', async () => {
    const { authenticateUser } = await launchUnlocked();

    await leaveApp(50_000);

    expect(await screen.findByText(NOTE)).toBeVisible();
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a minute', 60_000],
    ['the clock was set back', -3_600_000],
  ])('locks and prompts after %s', async (_name, milliseconds) => {
    const { authenticateUser } = await launchUnlocked();

    await leaveApp(milliseconds);

    await findHeading(LOCK_TITLE);
    expect(authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('stays locked after a further short absence', async () => {
    const { authenticateUser } = await launchUnlocked();
    await leaveApp(60_000);

    await leaveApp(1_000);

    await findHeading(LOCK_TITLE);
    expect(authenticateUser).toHaveBeenCalledTimes(2);
  });

  it('removes an open dialog, and restores it with its text', async () => {
    const { phone } = await launchUnlocked('/my-data/delete');
    await pressButton('Continue');
    await fillField('Type DELETE to confirm', 'DEL');

    await leaveApp(60_000);

    expect(screen.queryByDisplayValue('DEL', { includeHiddenElements: true })).toBeNull();
    await unlockApp(phone);
    expect(await screen.findByDisplayValue('DEL')).toBeVisible();
  });

  it('keeps the text of a form', async () => {
    const { phone } = await launchUnlocked('/account/email');
    await fillField('New e-mail', 'unfinished@exam');
    await leaveApp(60_000);

    await unlockApp(phone);

    expect(await screen.findByDisplayValue('unfinished@exam')).toBeVisible();
  });

  it('never locks while the lock is off', async () => {
    await renderApp((await createClientPhone()).phone);

    await leaveApp(3_600_000);

    expect(await findHomeTab('Today')).toBeVisible();
  });
});
