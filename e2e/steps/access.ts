import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Credentials } from '../support/device';

/** Fills the invitation's form and submits it, up to the question about the address. */
export async function fillRedeemForm(page: Page, t: TFunction, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: t('access.fields.email') }).fill(email);
  await page.getByLabel(t('access.fields.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('access.invitation.submit') }).click();
}

export async function submitRedeemForm(page: Page, t: TFunction, credentials: Credentials) {
  await fillRedeemForm(page, t, credentials);
  await page.getByRole('button', { name: t('access.invitation.reviewConfirm') }).click();
}

export async function scrollToEndOfConsent(page: Page, t: TFunction) {
  await page.getByText(t('consent.endOfText')).scrollIntoViewIfNeeded();
}

export async function readAndAcceptConsent(page: Page, t: TFunction) {
  await scrollToEndOfConsent(page, t);
  await page.getByRole('button', { name: t('consent.accept'), exact: true }).click();
}
