/** What a client does on the thought log screens. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryServer } from '@test/memory-server';

import * as interactions from './interactions';
import { createSignedInPhone } from './render-app';
import type { TestAdapters } from './test-adapters';

export async function createClientWithPhone() {
  const server = createMemoryServer();
  const client = server.createClient();
  return { server, client, phone: await createSignedInPhone(server, client) };
}

/** The wizard validates and writes its draft asynchronously after every input. */
async function flushUpdates() {
  await act(async () => undefined);
}

export async function pressButton(name: string | RegExp) {
  await interactions.pressButton(name);
  await flushUpdates();
}

export async function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  await interactions.fillField(label, text);
  await flushUpdates();
}

export async function answerStep(label: string, text: string) {
  await enterText(label, text);
  await pressButton('Next');
}

/** Fills steps 1 to 3 and stops on "Body reactions". */
export async function answerRequiredSteps(situation = 'A meeting was moved') {
  await answerStep('Situation', situation);
  await answerStep('Automatic thought', 'I did something wrong');
  await pressControl('checkbox', 'Anxiety');
  await pressControl('radio', 'Strong, 4 of 5');
  await pressButton('Next');
}

/** Stops on "Go further?" with steps 4 and 5 left empty. */
export async function advanceToGoFurther(situation?: string) {
  await answerRequiredSteps(situation);
  await pressButton('Next');
  await pressButton('Next');
}

/** From the detail screen. */
export async function editSituation(situation: string) {
  await pressButton('Edit');
  await enterText('Situation', situation);
  await pressButton('Save changes');
  await screen.findByRole('heading', { name: situation });
}

/** `localTime` is the picker's whole value, in the phone's time zone. */
export async function pickDate(phone: TestAdapters, part: 'day' | 'time', localTime: string) {
  await pressButton(new RegExp(`^Change the ${part}`));
  await act(async () => phone.DateTimePicker.mock.lastCall?.[0].onConfirm(new Date(localTime)));
}

export function queryProgress(step: number, stepCount: number) {
  return screen.queryByRole('progressbar', { name: `Step ${step} of ${stepCount}` });
}
