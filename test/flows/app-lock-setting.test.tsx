import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { performAction } from '@test/helpers/app-idle';
import { createClientPhone } from '@test/helpers/check-in-steps';
import { findHeading } from '@test/helpers/interactions';
import { launchUnlocked, LOCK_TITLE } from '@test/helpers/lock-steps';
import { renderApp } from '@test/helpers/render-app';

function findLockSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'App lock', checked, disabled: false });
}

async function pressLockSwitch(checked: boolean) {
  const lockSwitch = await findLockSwitch(checked);
  await performAction(() => fireEvent.press(lockSwitch));
}

describe('the switch', () => {
  it('turns the lock on for the next launch', async () => {
    const { phone } = await createClientPhone();
    const app = await renderApp(phone, { url: '/settings' });

    await pressLockSwitch(false);

    await findLockSwitch(true);
    app.unmount();
    phone.deviceAuthenticator.authenticateUser.mockResolvedValue(false);
    await renderApp(phone);
    await findHeading(LOCK_TITLE);
  });

  it('stays off on a phone without a passcode', async () => {
    const { phone } = await createClientPhone();
    phone.deviceAuthenticator.isAvailable.mockResolvedValue(false);
    await renderApp(phone, { url: '/settings' });

    await pressLockSwitch(false);

    await screen.findByText(/needs a screen lock/);
    await findLockSwitch(false);
  });

  it('stays on when the prompt fails', async () => {
    const { authenticateUser } = await launchUnlocked('/settings');

    await pressLockSwitch(true);

    await waitFor(() => expect(authenticateUser).toHaveBeenCalledWith('Turn off the app lock'));
    await findLockSwitch(true);
  });

  it('turns off without a prompt once the passcode is gone', async () => {
    const { phone } = await launchUnlocked('/settings');
    phone.deviceAuthenticator.isAvailable.mockResolvedValue(false);

    await pressLockSwitch(true);

    await findLockSwitch(false);
  });
});
