/** Steps through the thought log screens, in either language. */
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TextStepField } from '../../src/domain/thought-log-wizard';
import type { Emotion } from '../../src/types/api';

export function createThoughtSteps(page: Page, t: TFunction) {
  const getButton = (name: string | RegExp): Locator =>
    page.getByRole('button', { name, exact: true });
  const getField = (field: TextStepField): Locator =>
    page.getByRole('textbox', { name: t(`thoughts.fields.${field}`) });
  const goNext = () => getButton(t('common.next')).click();

  async function openList(): Promise<void> {
    await page.getByRole('tab', { name: t('common.tabs.thoughts') }).click();
  }

  async function openWizard(): Promise<void> {
    await openList();
    await getButton(t('thoughts.list.emptyAction'))
      .or(getButton(t('thoughts.list.create')))
      .click();
  }

  async function answerStep(field: TextStepField, text: string): Promise<void> {
    await getField(field).fill(text);
    await goNext();
  }

  async function rateEmotion(emotion: Emotion, intensity: number): Promise<void> {
    const name = t(`emotions.names.${emotion}`);
    await page.getByRole('checkbox', { name }).click();
    await page.getByRole('radiogroup', { name }).getByText(String(intensity)).click();
  }

  /** Fills steps 1 to 5 and stops on "Go further?". */
  async function answerFirstSteps(situation: string): Promise<void> {
    await answerStep('situation', situation);
    await answerStep('automaticThought', 'I must have done something wrong');
    await rateEmotion('anxiety', 4);
    await goNext();
    await answerStep('bodyReactions', 'Tight chest');
    await answerStep('behaviour', 'Reread my messages');
  }

  /** From the detail screen, and back to it. */
  async function editSituation(situation: string): Promise<void> {
    await getButton(t('common.edit')).click();
    await getField('situation').fill(situation);
    await getButton(t('thoughts.wizard.saveChanges')).click();
    await page.getByRole('heading', { name: situation }).waitFor();
  }

  return {
    editSituation,
    getButton,
    getField,
    goNext,
    openList,
    openWizard,
    answerStep,
    rateEmotion,
    answerFirstSteps,
  };
}
