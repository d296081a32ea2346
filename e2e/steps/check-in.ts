/** The check-in form, in English. */
import { expect, type Locator, type Page } from '@playwright/test';

interface CheckInAnswers {
  emotion: string;
  intensity: number;
  note?: string;
}

export function getNoteField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Note (optional)' });
}

export function getEditButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Edit today’s check-in' });
}

async function submitForm(page: Page, { intensity, note }: CheckInAnswers): Promise<void> {
  await page.getByRole('radio', { name: `${intensity} of 5` }).click();
  if (note !== undefined) await getNoteField(page).fill(note);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(/\/today$/);
}

/** Starts on Today, on a day without a check-in. */
export async function createCheckIn(page: Page, answers: CheckInAnswers): Promise<void> {
  await page.getByRole('button', { name: answers.emotion, exact: true }).click();
  await submitForm(page, answers);
}

/** Starts on Today, on a day that has a check-in. */
export async function replaceCheckIn(page: Page, answers: CheckInAnswers): Promise<void> {
  await getEditButton(page).click();
  await page.getByRole('radio', { name: answers.emotion }).click();
  await submitForm(page, answers);
}
