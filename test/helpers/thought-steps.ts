/** What a client does on the thought log screens. */
import { screen } from '@testing-library/react-native';

import { performAction } from './app-idle';
import { fillField, pressButton, pressControl } from './interactions';
import type { TestAdapters } from './test-adapters';

export async function answerStep(label: string, text: string) {
  await fillField(label, text);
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
  await fillField('Situation', situation);
  await pressButton('Save changes');
  await screen.findByRole('heading', { name: situation });
}

/** `localTime` is the picker's whole value, in the phone's time zone. */
export async function pickDate(phone: TestAdapters, part: 'day' | 'time', localTime: string) {
  await pressButton(new RegExp(`^Change the ${part}`));
  await performAction(() => phone.DateTimePicker.mock.lastCall?.[0].onConfirm(new Date(localTime)));
}

export function queryProgress(step: number, stepCount: number) {
  return screen.queryByRole('progressbar', { name: `Step ${step} of ${stepCount}` });
}
