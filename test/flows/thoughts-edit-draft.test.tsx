import { screen, waitFor } from '@testing-library/react-native';

import { acceptConsent, signIn, signOut } from '@/store/session';
import { performAction } from '@test/helpers/app-idle';
import { createClientPhone } from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { fillField, pressButton } from '@test/helpers/interactions';
import { renderApp } from '@test/helpers/render-app';
import { answerStep } from '@test/helpers/thought-steps';

const UNSAVED_TEXT = 'Nobody would notice';
const RESUME_BUTTON = /Continue your changes/;

async function launchWithUnsavedEdit() {
  const context = await createClientPhone();
  const { id } = context.server.addThoughtLog(context.client, { situation: 'Dinner' });
  const app = await renderApp(context.phone, { url: '/thoughts' });
  await pressButton(/Dinner/);
  await pressButton('Edit');
  await answerStep('Situation', 'Dinner');
  await fillField('Automatic thought', UNSAVED_TEXT);
  const listDraftKeys = () =>
    [...context.phone.keyValueStore.values.keys()].filter((key) => key.includes('edit-draft'));
  return { ...context, app, id, listDraftKeys };
}

async function relaunchOnList() {
  const context = await launchWithUnsavedEdit();
  context.app.unmount();
  return { ...context, app: await renderApp(context.phone, { url: '/thoughts' }) };
}

it('brings an edit back after an expired session and a new sign-in', async () => {
  const { server, client } = await launchWithUnsavedEdit();

  server.expireSessions(client);
  await setAppState('active');
  await fillField('Password', client.password);
  await pressButton('Sign in');
  await pressButton(RESUME_BUTTON);

  expect(await screen.findByLabelText('Automatic thought')).toHaveDisplayValue(UNSAVED_TEXT);
});

it('brings an edit back after a new consent version is accepted', async () => {
  const { server, app } = await launchWithUnsavedEdit();

  server.publishConsent('2');
  await setAppState('active');
  await waitFor(() => expect(app.getPathname()).toBe('/consent'));
  await performAction(() => app.store.dispatch(acceptConsent('2')));
  await pressButton(RESUME_BUTTON);

  expect(await screen.findByLabelText('Automatic thought')).toHaveDisplayValue(UNSAVED_TEXT);
});

it('keeps an edit through a sign-out', async () => {
  const { app, client } = await relaunchOnList();

  await performAction(() => app.store.dispatch(signOut()));
  await performAction(() => app.store.dispatch(signIn(client)));

  expect(await screen.findByRole('button', { name: RESUME_BUTTON })).toBeOnTheScreen();
});

it('saves a resumed edit and removes its draft', async () => {
  const { server, client, id, listDraftKeys } = await relaunchOnList();

  await pressButton(RESUME_BUTTON);
  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.getThoughtLogs(client)).toMatchObject([{ id, automaticThought: UNSAVED_TEXT }]),
  );
  await waitFor(() => expect(listDraftKeys()).toEqual([]));
});

it('offers to save a resumed edit as new when another phone deleted the log', async () => {
  const { server, client, id, app } = await relaunchOnList();
  server.sendAs(client, 'DELETE', `/thoughtlogs/${id}`);
  await setAppState('active');

  expect(app.store.getState().journal.thoughtLogs).toEqual({});

  await pressButton(RESUME_BUTTON);
  await pressButton('Save changes');
  await pressButton(/Not sent/);
  await pressButton('Save as new');

  await waitFor(() =>
    expect(server.getThoughtLogs(client)).toMatchObject([{ automaticThought: UNSAVED_TEXT }]),
  );
});

it('removes the draft when the user leaves without saving', async () => {
  const { listDraftKeys } = await launchWithUnsavedEdit();
  expect(listDraftKeys()).toHaveLength(1);

  await pressButton('Close');
  await pressButton('Discard changes');

  await waitFor(() => expect(listDraftKeys()).toEqual([]));
});

it('discards the draft from the list and keeps the log', async () => {
  const { listDraftKeys } = await relaunchOnList();

  await pressButton('Discard changes');
  await pressButton('Discard');

  await waitFor(() => expect(listDraftKeys()).toEqual([]));
  expect(screen.getByRole('button', { name: /Dinner/ })).toBeOnTheScreen();
});

it('removes the draft with its log', async () => {
  const { listDraftKeys } = await relaunchOnList();

  await pressButton(/Dinner/);
  await pressButton('Delete');
  await pressButton('Delete for good');

  await waitFor(() => expect(listDraftKeys()).toEqual([]));
});
