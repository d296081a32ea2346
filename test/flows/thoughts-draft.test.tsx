import { screen, waitFor } from '@testing-library/react-native';

import { createClientPhone } from '@test/helpers/check-in-steps';
import { fillField, pressButton } from '@test/helpers/interactions';
import { renderApp } from '@test/helpers/render-app';
import {
  advanceToGoFurther,
  answerRequiredSteps,
  answerStep,
  editSituation,
  queryProgress,
} from '@test/helpers/thought-steps';

async function openWizardFromList(timestamp?: string) {
  const context = await createClientPhone(timestamp);
  const app = await renderApp(context.phone, { url: '/thoughts' });
  await pressButton('Start a thought log');
  return { ...context, app };
}

it('reopens on step 4 with its text after the process is killed', async () => {
  const { phone, app } = await openWizardFromList('2027-03-10T18:40:00-03:00');
  await answerRequiredSteps();
  await fillField('Body reactions', 'Tight che');

  app.unmount();
  await renderApp(phone, { url: '/thoughts' });
  await pressButton(/Step 4, saved at 18:40/);

  expect(queryProgress(4, 6)).toBeOnTheScreen();
  expect(screen.getByLabelText('Body reactions')).toHaveDisplayValue('Tight che');
});

it('leaves no draft when the wizard closes with nothing written', async () => {
  await openWizardFromList();
  await fillField('Situation', 'A');
  await fillField('Situation', '');

  await pressButton('Close');

  expect(screen.getByText('No thought logs yet')).toBeOnTheScreen();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

it('leaves no draft after Save, also after a restart', async () => {
  const { phone, app } = await openWizardFromList();
  await advanceToGoFurther();

  await pressButton('No, save now');
  await screen.findByText('Thought log saved');
  app.unmount();
  await renderApp(phone, { url: '/thoughts' });

  expect(await screen.findByText('A meeting was moved')).toBeOnTheScreen();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

it('discards the draft from the list after a confirmation', async () => {
  await openWizardFromList();
  await fillField('Situation', 'A meeting');
  await pressButton('Close');

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByText('Continue your draft')).not.toBeOnTheScreen());
});

it('offers a fresh start when a new log opens the draft', async () => {
  await openWizardFromList();
  await answerStep('Situation', 'A meeting');
  await pressButton('Close');
  await pressButton('Start a thought log');

  await pressButton('Start a new one');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Situation')).toHaveDisplayValue('');
});

it('warns, and asks before closing, when the draft cannot be written', async () => {
  const { phone } = await openWizardFromList();
  await fillField('Situation', 'A meeting');
  await screen.findByText('Draft saved on this phone');
  phone.keyValueStore.injectFailure('write');

  await fillField('Situation', 'A meeting was moved');
  expect(await screen.findByText(/^The draft could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved on this phone')).toBeNull();
  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('keeps the draft while another log is edited', async () => {
  const { server, client, phone } = await createClientPhone();
  server.addThoughtLog(client, { situation: 'Dinner' });
  await renderApp(phone, { url: '/thoughts' });
  await pressButton('New thought log');
  await fillField('Situation', 'An unfinished one');
  await pressButton('Close');

  await pressButton(/Dinner/);
  await editSituation('Sunday dinner');
  await pressButton('Back');
  await pressButton(/Continue your draft/);

  expect(screen.getByLabelText('Situation')).toHaveDisplayValue('An unfinished one');
});
