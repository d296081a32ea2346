/** The calendar that both roles share, and the psychologist's view of one client. */
import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '@test/memory-server';

import { pressButton, pressControl } from './interactions';
import { createSignedInPhone, EVENING, renderApp, setClock } from './render-app';

export const SPECIAL_TEXT = 'Um, "dois"\n<b>três</b> =1+1 coração 💛';
/** Compares text without collapsing its white space. */
export const VERBATIM = { normalizer: (text: string) => text };

/** "Client A", linked since November 2026. No app is running yet. */
export function createJournal(timestamp = EVENING) {
  setClock(timestamp);
  const server = createMemoryServer();
  const client = server.createClient({
    alias: 'Client A',
    consentedAt: '2026-11-03T12:00:00-03:00',
  });
  return { server, client };
}

export type Journal = ReturnType<typeof createJournal>;

export async function openHistory({ server, client }: Journal) {
  return renderApp(await createSignedInPhone(server, client), { url: '/history' });
}

export async function openClientDetail({ server, client }: Journal) {
  const phone = await createSignedInPhone(server, client.psychologist);
  return renderApp(phone, { url: `/client/${client.id}` });
}

export function pressTab(name: string) {
  return pressControl('tab', name);
}

export async function showPreviousMonth(monthCount = 1) {
  for (let index = 0; index < monthCount; index += 1) await pressButton('Previous month');
}

/** The distribution's rows, as a screen reader speaks them. */
export function listShares(): string[] {
  return screen.queryAllByLabelText(/%$/).map(({ props }) => props['aria-label']);
}
