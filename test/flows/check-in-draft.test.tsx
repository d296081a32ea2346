import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectCheckInDraft } from '@/store/check-in-draft';
import { acceptConsent } from '@/store/session';
import { performAction } from '@test/helpers/app-idle';
import {
  completeCheckIn,
  fillCheckIn,
  findNoteField,
  launchToday,
  submitCheckIn,
} from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';

const NOTE = 'I was about to say';

async function launchWithUnsavedNote() {
  const context = await launchToday();
  await fillCheckIn({ note: NOTE });
  await waitFor(() =>
    expect(selectCheckInDraft(context.app.store.getState())?.fields.note).toBe(NOTE),
  );
  return context;
}

it('brings the form back after the process is killed', async () => {
  const { app, phone } = await launchWithUnsavedNote();

  app.unmount();
  await renderApp(phone);
  await pressButton(/Continue your check-in/);

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
  expect(screen.getByRole('radio', { name: 'Anxiety' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Strong, 4 of 5' })).toBeChecked();
});

it('brings the note back after an expired session and a new sign-in', async () => {
  const { server, client } = await launchWithUnsavedNote();

  server.expireSessions(client);
  await setAppState('active');
  fireEvent.changeText(await screen.findByLabelText('Password'), client.password);
  await pressButton('Sign in');
  await pressButton(/Continue your check-in/);

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
});

it('brings the note back after a new consent version is accepted', async () => {
  const { server, app } = await launchWithUnsavedNote();

  server.publishConsent('2');
  await setAppState('active');
  await waitFor(() => expect(app.getPathname()).toBe('/consent'));
  await performAction(() => app.store.dispatch(acceptConsent('2')));
  await pressButton(/Continue your check-in/);

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
});

it('names the day of an older note and asks for the intensity again', async () => {
  const { app, phone } = await launchWithUnsavedNote();

  app.unmount();
  setClock('2027-01-23T09:00:00-03:00');
  await renderApp(phone);
  await pressButton('Joy');

  expect(await findNoteField()).toHaveDisplayValue(NOTE);
  expect(screen.getByText(/We kept what you wrote on 21 January/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Joy');
});

it('removes the draft once it is saved', async () => {
  const { app } = await launchWithUnsavedNote();

  await submitCheckIn();

  await waitFor(() => expect(selectCheckInDraft(app.store.getState())).toBeNull());
});

it('does not offer a draft that was saved but could not be removed', async () => {
  const { app, phone } = await launchToday();
  phone.keyValueStore.injectFailure('remove', { keyPattern: /check-in-draft/ });

  await completeCheckIn({ note: NOTE });

  expect(selectCheckInDraft(app.store.getState())).not.toBeNull();
  expect(screen.queryByText('Continue your check-in')).not.toBeOnTheScreen();
});
