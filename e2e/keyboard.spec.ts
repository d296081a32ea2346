/** A browser has no keyboard, so these shrink the window by as much as one would. */
import { expect, test } from './support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: SMALL_PHONE });

test('a focused field scrolls into the space above the keyboard', async ({
  page,
  backend,
  device,
}) => {
  await device.signIn(await backend.createClient());
  await page.getByRole('button', { name: 'Anxiety' }).click();
  const note = page.getByRole('textbox');
  await note.focus();

  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });

  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
