/** Phones on which the app lock is enabled. */
import { screen, waitFor } from '@testing-library/react-native';

import { createAppStore } from '@/store/create-store';
import { updatePreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session';

import { createClientPhone } from './check-in-steps';
import { renderApp } from './render-app';
import type { TestAdapters } from './test-adapters';

export const NOTE = 'before exam';
export const LOCK_TITLE = 'Entretempo is locked';

export async function enableLock(phone: TestAdapters) {
  const store = createAppStore(phone);
  await store.dispatch(restoreSession());
  await store.dispatch(updatePreferences({ isAppLockEnabled: true }));
}

export async function createLockedPhone() {
  const context = await createClientPhone();
  context.server.addCheckIn(context.client, { note: NOTE });
  await enableLock(context.phone);
  const authenticateUser = context.phone.deviceAuthenticator.authenticateUser;
  authenticateUser.mockResolvedValue(false);
  return { ...context, authenticateUser };
}

/** The owner passes the prompt at launch. Later prompts fail. */
export async function launchUnlocked(url = '/') {
  const context = await createLockedPhone();
  context.authenticateUser.mockResolvedValueOnce(true);
  await renderApp(context.phone, { url });
  await waitFor(() => expect(context.authenticateUser).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
  return context;
}
