import { screen, waitFor } from '@testing-library/react-native';

import { findHomeTab, openLink } from '@test/helpers/access-steps';
import { findHeading, pressButton } from '@test/helpers/interactions';
import { createPhone, createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer } from '@test/memory-server';

const UUID = '3f0c1f6e-8d0b-4a55-9c57-0d6f4b1f2a10';
const SIGNED_OUT_ROUTES = ['/welcome', '/sign-in', '/reset-password'];
const CLIENT_ROUTES = ['/today', '/check-in', '/history', `/thought-log/${UUID}`, '/my-consent'];
const PSYCHOLOGIST_ROUTES = ['/clients', '/invitation/new', `/client/${UUID}`];
const MY_DATA_ROUTES = ['/my-data/download', '/my-data/delete'];

const ACCESS_LEVELS = [
  {
    name: 'a visitor',
    createUser: () => null,
    homePath: '/welcome',
    refusedRoutes: [
      ...CLIENT_ROUTES,
      ...PSYCHOLOGIST_ROUTES,
      ...MY_DATA_ROUTES,
      '/consent',
      '/account',
    ],
  },
  {
    name: 'a client without consent',
    createUser: (server: MemoryServer) => server.createClient({ consented: false }),
    homePath: '/consent',
    refusedRoutes: [
      ...CLIENT_ROUTES,
      ...PSYCHOLOGIST_ROUTES,
      ...SIGNED_OUT_ROUTES,
      ...MY_DATA_ROUTES,
      '/account',
      '/invite',
    ],
  },
  {
    name: 'a client',
    createUser: (server: MemoryServer) => server.createClient(),
    homePath: '/today',
    refusedRoutes: [...PSYCHOLOGIST_ROUTES, ...SIGNED_OUT_ROUTES, '/consent'],
  },
  {
    name: 'a psychologist',
    createUser: (server: MemoryServer) => server.createPsychologist(),
    homePath: '/clients',
    refusedRoutes: [
      ...CLIENT_ROUTES,
      ...SIGNED_OUT_ROUTES,
      ...MY_DATA_ROUTES,
      '/consent',
      '/invite',
    ],
  },
];

describe.each(ACCESS_LEVELS)('$name', ({ createUser, homePath, refusedRoutes }) => {
  function createUserPhone() {
    const server = createMemoryServer();
    const user = createUser(server);
    return user ? createSignedInPhone(server, user) : createPhone(server);
  }

  test.each(refusedRoutes)(`who starts the app at %s lands on ${homePath}`, async (url) => {
    await renderApp(await createUserPhone(), { url });

    await waitFor(() => expect(screen).toHavePathname(homePath));
  });

  test(`stays on ${homePath} when refused links open while the app runs`, async () => {
    const app = await renderApp(await createUserPhone());
    await waitFor(() => expect(screen).toHavePathname(homePath));

    for (const url of refusedRoutes) {
      await openLink(url);
      expect([url, app.getPathname()]).toEqual([url, homePath]);
    }
  });
});

test('a client cannot open the form for a psychologist’s name', async () => {
  const server = createMemoryServer();

  await renderApp(await createSignedInPhone(server, server.createClient()), {
    url: '/account/name',
  });

  expect(await findHeading('Your account')).toBeOnTheScreen();
});

test('an unknown link leads back to the user’s home', async () => {
  const server = createMemoryServer();
  await renderApp(await createSignedInPhone(server, server.createClient()), {
    url: '/no-such-page',
  });

  await pressButton('Go to the start');

  expect(await findHomeTab('Today')).toBeOnTheScreen();
});
