/** Steps that the sign-in, invitation and consent flows share. */
import { fireEvent, screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';

import { performAction } from './app-idle';
import { fillField, pressButton } from './interactions';

export const CONSENT_VIEWPORT_HEIGHT = 600;

export async function submitSignIn({ email, password }: { email: string; password: string }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

const urlListeners = new Set<Linking.URLListener>();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      urlListeners.add(listener as Linking.URLListener);
      return { remove: () => urlListeners.delete(listener as Linking.URLListener) };
    });
});

/** The system hands `entretempo:/<path>` to the running app. */
export async function openLink(path: string) {
  if (urlListeners.size === 0) throw new Error('The app has no listener for the url event');
  await performAction(() =>
    urlListeners.forEach((listener) => listener({ url: `entretempo:/${path}` })),
  );
}

export function findHomeTab(name: 'Today' | 'Clients') {
  return screen.findByRole('tab', { name, selected: true });
}

/** Reports the sizes that the native layout would. Events bubble to the nearest handler. */
export async function layOutConsent(textHeight: number) {
  const endMarker = await screen.findByText('End of the consent text');
  const firstSection = screen.getAllByRole('heading')[1] ?? endMarker;
  fireEvent(endMarker, 'layout', {
    nativeEvent: { layout: { y: 0, height: CONSENT_VIEWPORT_HEIGHT } },
  });
  fireEvent(firstSection, 'layout', { nativeEvent: { layout: { y: 0, height: textHeight } } });
}

export function scrollConsent(offset: number) {
  fireEvent.scroll(screen.getByText('End of the consent text'), {
    nativeEvent: { contentOffset: { y: offset } },
  });
}

export async function readAndAcceptConsent() {
  await layOutConsent(2000);
  scrollConsent(2000 - CONSENT_VIEWPORT_HEIGHT);
  await pressButton('Accept');
}
