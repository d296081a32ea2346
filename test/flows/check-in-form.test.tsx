import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {
  chooseOption,
  completeCheckIn,
  createClientPhone,
  fillCheckIn,
  findNoteField,
  launchToday,
  submitCheckIn,
  typeNote,
} from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';

describe('saving', () => {
  it('takes three taps from Today and confirms with a haptic', async () => {
    const { server, client, app } = await launchToday();
    const playImpact = jest.spyOn(Haptics, 'impactAsync');

    await pressButton('Sadness');
    await chooseOption('Mild, 2 of 5');
    await pressButton('Save');

    expect(await screen.findByText('Today’s check-in · 21:04')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/today');
    expect(playImpact).toHaveBeenCalledTimes(1);
    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([
        { day: '2027-01-21', emotion: 'sadness', intensity: 2, note: null },
      ]),
    );
  });

  it('asks for the emotion and the intensity instead of assuming them', async () => {
    const { server, client } = await launchToday();
    await pressButton('Check in');
    await typeNote('only a note');

    await pressButton('Save');

    expect(await screen.findByText('Pick the emotion that comes closest.')).toBeOnTheScreen();
    expect(screen.getByText('Choose how strong it is, from 1 to 5.')).toBeOnTheScreen();
    expect(await findNoteField()).toHaveDisplayValue('only a note');
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('sends one request when Save is tapped twice', async () => {
    const { server, client } = await launchToday();
    await fillCheckIn();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Today’s check-in · 21:04');
    await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(1));
    expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });

  it('keeps the text and claims nothing when the disk is full, then saves once there is space', async () => {
    const { server, client, phone } = await launchToday();
    phone.keyValueStore.injectFailure('write');
    await fillCheckIn({ note: 'before exam' });

    await pressButton('Save');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await findNoteField()).toHaveDisplayValue('before exam');
    expect(screen.queryByText('Check-in saved')).not.toBeOnTheScreen();
    expect(server.getCheckIns(client)).toEqual([]);

    phone.keyValueStore.clearFailures();
    await submitCheckIn();

    expect(screen.getByText('before exam')).toBeOnTheScreen();
  });

  it('refuses a note one character over the limit and keeps it', async () => {
    const { server, client } = await launchToday();
    const note = `${'a'.repeat(500)}😀`;
    await fillCheckIn({ note });

    await pressButton('Save');

    expect(await screen.findByText(/The note is 1 character too long/)).toBeOnTheScreen();
    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(await findNoteField()).toHaveDisplayValue(note);
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('ignores an unknown emotion in a link', async () => {
    const { phone } = await createClientPhone();

    await renderApp(phone, { url: '/check-in?emotion=envy' });

    await findNoteField();
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks first, and keeps the note when the client stays', async () => {
    await launchToday();
    await fillCheckIn({ note: 'half a thought' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await findNoteField()).toHaveDisplayValue('half a thought');
  });

  it('leaves no draft when the client discards the changes', async () => {
    const { app } = await launchToday();
    await fillCheckIn({ note: 'half a thought' });

    await pressButton('Close');
    await pressButton('Discard changes');
    await waitFor(() => expect(app.getPathname()).toBe('/today'));
    await pressButton('Check in');

    expect(await findNoteField()).toHaveDisplayValue('');
  });

  it('does not ask after only the tap that opened the form', async () => {
    const { app } = await launchToday();
    await pressButton('Joy');

    await pressButton('Close');

    expect(app.getPathname()).toBe('/today');
  });
});

describe('midnight', () => {
  it('names the new date before the save and leaves the earlier day untouched', async () => {
    const { server, client } = await launchToday('2027-01-21T23:58:00-03:00');
    await completeCheckIn({ emotion: 'Joy', intensity: 2 });
    await pressButton('Edit today’s check-in');
    await typeNote('still awake');

    setClock('2027-01-22T00:02:00-03:00');
    await setAppState('active');

    expect(screen.getByText(/This check-in will be saved for 22 January/)).toBeOnTheScreen();
    await pressButton('Save for 22 January');
    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([
        { day: '2027-01-22', note: 'still awake' },
        { day: '2027-01-21', note: null },
      ]),
    );
  });

  it('does not save to a date that the form has not shown yet', async () => {
    const { server, client } = await launchToday('2027-01-21T23:58:00-03:00');
    await fillCheckIn();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    setClock('2027-01-22T00:02:00-03:00');
    fireEvent.press(saveButton);

    expect(await screen.findByText(/will be saved for 22 January/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Save for 22 January', busy: false }),
    ).toBeOnTheScreen();
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('empties an untouched form that showed the earlier day’s check-in', async () => {
    await launchToday();
    await completeCheckIn({ note: 'before exam' });
    await pressButton('Edit today’s check-in');

    setClock('2027-01-22T08:00:00-03:00');
    await setAppState('active');

    expect(await findNoteField()).toHaveDisplayValue('');
    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });
});
