/** What a user does on the screen, found by role and label. */
import { Modal } from 'react-native';
import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

/** For a dialog's button that has the same name as one on the screen below. */
export async function pressDialogButton(name: string | RegExp) {
  const [innermostModal] = screen.UNSAFE_getAllByType(Modal).reverse();
  const dialog = within(innermostModal);
  fireEvent.press(await dialog.findByRole('button', { name, disabled: false }));
}
