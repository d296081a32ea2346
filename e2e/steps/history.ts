/** Steps through the calendar that both roles share, in either language. */
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Emotion } from '../../src/types/api';
import type { Backend, TestClient } from '../support/backend';

/** One item a day, from today backwards. */
const SAMPLE_RATINGS: ([Emotion, number, string?] | null)[] = [
  ['anxiety', 4, 'Véspera da prova, dormi pouco.'],
  ['joy', 3],
  ['anger', 2, 'Discussão no trabalho por causa do prazo.'],
  ['anxiety', 1],
  null,
  ['sadness', 4, 'Saudade de casa.'],
  ['joy', 5],
  ['indifference', 2],
  ['joy', 1],
  ['sadness', 2],
  ['anxiety', 5],
  null,
  ['anger', 4],
  ['joy', 4],
  ['indifference', 3],
  ['anxiety', 3],
  ['sadness', 1],
  ['joy', 2],
];

export async function fillSampleJournal(backend: Backend, client: TestClient): Promise<void> {
  for (const [daysAgo, rating] of [...SAMPLE_RATINGS.entries()].reverse()) {
    if (!rating) continue;
    const [emotion, intensity, note] = rating;
    await backend.saveCheckIn(client, { daysAgo, emotion, intensity, note });
  }
  await backend.saveThoughtLog(client, {
    daysAgo: 4,
    situation: 'Jantar com a minha família',
    automaticThought: 'Ninguém notaria se eu saísse da mesa.',
    emotions: [{ emotion: 'sadness', intensity: 4 }],
    bodyReactions: 'Nó na garganta, braços pesados.',
    behaviour: 'Fiquei em silêncio e saí cedo.',
    flaggedForSession: true,
  });
  await backend.saveThoughtLog(client, { situation: 'Minha chefe remarcou a reunião sem avisar' });
}

export function createHistorySteps(page: Page, t: TFunction) {
  const getButton = (name: string): Locator => page.getByRole('button', { name, exact: true });
  const getTodayCell = (): Locator =>
    page.getByRole('button', { name: new RegExp(`\\. ${t('history.cell.today')}$`) });

  async function openHistory(): Promise<void> {
    await page.getByRole('tab', { name: t('common.tabs.history') }).click();
  }

  async function showPreviousMonth(monthCount = 1): Promise<void> {
    for (let index = 0; index < monthCount; index += 1) {
      await getButton(t('history.previousMonth')).click();
    }
  }

  return { getButton, getTodayCell, openHistory, showPreviousMonth };
}
