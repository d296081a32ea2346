/** What a client does on Today and in the check-in form. */
import { screen } from '@testing-library/react-native';

import { createMemoryServer } from '@test/memory-server';

import { fillField, pressButton, pressControl } from './interactions';
import { createSignedInPhone, EVENING, renderApp, setClock } from './render-app';

/** A consented client, and a phone on which they are signed in. The app is not running yet. */
export async function createClientPhone(timestamp = EVENING) {
  setClock(timestamp);
  const server = createMemoryServer();
  const client = server.createClient({ consentedAt: '2026-12-01T12:00:00-03:00' });
  return { server, client, phone: await createSignedInPhone(server, client) };
}

export async function launchToday(timestamp = EVENING) {
  const context = await createClientPhone(timestamp);
  const app = await renderApp(context.phone);
  await screen.findByText('Your last 7 days');
  return { ...context, app };
}

export function chooseOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export function findNoteField() {
  return screen.findByLabelText('Note (optional)');
}

export function typeNote(note: string) {
  return fillField('Note (optional)', note);
}

interface CheckInAnswers {
  emotion?: string;
  intensity?: number;
  note?: string;
}

/** Starts on Today, on a day without a check-in, and stops before Save. */
export async function fillCheckIn({
  emotion = 'Anxiety',
  intensity = 4,
  note,
}: CheckInAnswers = {}) {
  await pressButton(emotion);
  await chooseOption(new RegExp(`${intensity} of 5`));
  if (note !== undefined) await typeNote(note);
}

export async function submitCheckIn() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit today’s check-in' });
}

export async function completeCheckIn(answers?: CheckInAnswers) {
  await fillCheckIn(answers);
  await submitCheckIn();
}
