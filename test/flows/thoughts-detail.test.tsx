import { screen, waitFor } from '@testing-library/react-native';

import type { ThoughtLogInput } from '@/types/api';
import { createClientPhone } from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { fillField, pressButton, pressControl } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';
import { answerStep, editSituation, pickDate, queryProgress } from '@test/helpers/thought-steps';

const TOKYO_TIME = '2027-03-01T07:15:30.000+09:00';

async function openDetail(fields: Partial<ThoughtLogInput> = {}) {
  const { server, client, phone } = await createClientPhone('2027-03-10T12:00:00-03:00');
  const { id } = server.addThoughtLog(client, { situation: 'Dinner', ...fields });
  const app = await renderApp(phone, { url: '/thoughts' });
  await pressButton(/Dinner/);
  const getServerLogs = () => server.getThoughtLogs(client);
  const waitForServerLog = (expected: Partial<ThoughtLogInput>) =>
    waitFor(() => expect(getServerLogs()).toMatchObject([expected]));
  const deleteOnServer = () => server.sendAs(client, 'DELETE', `/thoughtlogs/${id}`);
  return { server, phone, app, getServerLogs, waitForServerLog, deleteOnServer };
}

describe('detail', () => {
  it('shows the day and time of the place where it happened', async () => {
    await openDetail({ occurredAt: TOKYO_TIME });

    expect(screen.getByText('Monday, 1 March · 07:15')).toBeOnTheScreen();
  });

  it('shows every line of a long situation', async () => {
    await openDetail({ situation: 'Dinner\nThen we argued' });

    expect(screen.getByText(/Then we argued/)).toBeOnTheScreen();
  });

  it('marks the log for the session', async () => {
    const { waitForServerLog } = await openDetail();

    await pressControl('switch', 'For the session');

    await waitForServerLog({ situation: 'Dinner', flaggedForSession: true });
  });

  it('deletes only after a confirmation', async () => {
    const { getServerLogs } = await openDetail();

    await pressButton('Delete');
    expect(getServerLogs()).toHaveLength(1);
    await pressButton('Delete for good');

    expect(await screen.findByText('No thought logs yet')).toBeOnTheScreen();
    await waitFor(() => expect(getServerLogs()).toEqual([]));
  });

  it('reports a deletion that the phone could not store', async () => {
    const { phone, getServerLogs } = await openDetail();
    phone.keyValueStore.injectFailure('write');

    await pressButton('Delete');
    await pressButton('Delete for good');

    expect(await screen.findByText(/could not store this change/)).toBeOnTheScreen();
    expect(getServerLogs()).toHaveLength(1);
  });

  it('says so when another phone deleted the log', async () => {
    const { deleteOnServer } = await openDetail();

    deleteOnServer();

    await setAppState('active');

    expect(screen.getByText('This thought log is gone')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('keeps the original UTC offset while the time is unchanged', async () => {
    const { phone, waitForServerLog } = await openDetail({ occurredAt: TOKYO_TIME });

    await pressButton('Edit');
    await pickDate(phone, 'time', '2027-03-01T07:15');
    await fillField('Situation', 'Breakfast');
    await pressButton('Save changes');

    await waitForServerLog({ situation: 'Breakfast', occurredAt: TOKYO_TIME });
  });

  it('uses the phone’s UTC offset for a changed time', async () => {
    const { phone, waitForServerLog } = await openDetail({ occurredAt: TOKYO_TIME });

    await pressButton('Edit');
    await pickDate(phone, 'time', '2027-03-01T09:00');
    await pressButton('Save changes');

    await waitForServerLog({ occurredAt: '2027-03-01T09:00:00.000-03:00' });
  });

  it('wins after the phone’s clock moved back ten minutes', async () => {
    const { server, waitForServerLog } = await openDetail();
    setClock('2027-03-10T11:50:00-03:00');
    server.advanceClock(10 * 60_000);

    await editSituation('Sunday dinner');

    await waitForServerLog({ situation: 'Sunday dinner' });
  });

  it('asks before it drops changes', async () => {
    const { waitForServerLog } = await openDetail();
    await pressButton('Edit');
    await fillField('Situation', 'Lunch');

    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Situation')).toHaveDisplayValue('Lunch');
    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
    await waitForServerLog({ situation: 'Dinner' });
  });

  it('closes without asking when nothing changed', async () => {
    await openDetail();
    await pressButton('Edit');
    await pressButton('Next');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
  });

  it('goes to the step whose answer prevents the save', async () => {
    await openDetail();
    await pressButton('Edit');
    await answerStep('Situation', 'Lunch');
    await fillField('Automatic thought', '');
    await pressButton('Back');

    await pressButton('Save changes');

    expect(queryProgress(2, 6)).toBeOnTheScreen();
    expect(screen.getByText('Write the thought that came to you.')).toBeOnTheScreen();
  });

  it('removes saved restructuring answers after a confirmed No', async () => {
    const restructuring = { restructured: true, alternativeReading: 'I was tired' };
    const { waitForServerLog } = await openDetail(restructuring);
    await pressButton('Edit');
    for (let step = 1; step < 6; step += 1) await pressButton('Next');

    await pressButton('No, save now');
    await pressButton('Remove them and save');

    await waitForServerLog({ restructured: false, alternativeReading: null });
  });

  it('keeps the form when the log is deleted on another phone during the edit', async () => {
    const { app, deleteOnServer, waitForServerLog } = await openDetail();
    await pressButton('Edit');
    await fillField('Situation', 'Lunch');
    deleteOnServer();
    await setAppState('active');

    expect(app.store.getState().journal.thoughtLogs).toEqual({});

    await pressButton('Save changes');
    await pressButton('Save as new');

    await waitForServerLog({ situation: 'Lunch' });
    expect(await screen.findByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
  });
});
