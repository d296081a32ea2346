import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createMemoryServer } from '@test/memory-server';

import { performAction } from './app-idle';
import { createSignedInPhone, renderApp } from './render-app';

/** A psychologist whose phone is signed in, on 21 January 2027 at 21:04 in São Paulo. */
export async function arrangePsychologist() {
  const server = createMemoryServer();
  const psychologist = server.createPsychologist();
  const phone = await createSignedInPhone(server, psychologist);
  return { server, psychologist, phone, openApp: (url: string) => renderApp(phone, { url }) };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Pulls the list of the screen that was mounted last. */
export async function pullToRefresh() {
  await performAction(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
}
