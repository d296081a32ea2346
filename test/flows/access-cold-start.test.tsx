import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer } from '@test/memory-server';

test('entretempo://invite/<code> opens the invitation from a cold start', async () => {
  const server = createMemoryServer();
  const { code } = server.createInvitation(
    server.createPsychologist({ displayName: 'Dr. Caio Lima' }),
  );
  const launchUrl = `entretempo://invite/${code}`;
  // The router asks expo-linking on iOS, and React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);

  // With no `url`, not even the default one, the router reads the system's launch URL.
  await renderApp(await createPhone(server), { url: null as never });

  expect(await screen.findByText('Dr. Caio Lima')).toBeOnTheScreen();
});
