/** What a user does on the screen, found by role and label. Each step waits for its effects. */
import { Modal } from 'react-native';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { waitForAppIdle } from './app-idle';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await waitForAppIdle();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForAppIdle();
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForAppIdle();
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

/** For a dialog's button that has the same name as one on the screen below. */
export async function pressDialogButton(name: string | RegExp) {
  const [innermostModal] = screen.UNSAFE_getAllByType(Modal).reverse();
  const dialog = within(innermostModal);
  fireEvent.press(await dialog.findByRole('button', { name, disabled: false }));
  await waitForAppIdle();
}
