import { screen, waitFor } from '@testing-library/react-native';

import { getThoughtLogFields } from '@/domain/thought-log';
import { deleteThoughtLog, saveThoughtLog } from '@/store/outbox';
import { performAction } from '@test/helpers/app-idle';
import { completeCheckIn, launchToday } from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { EVENING, setClock } from '@test/helpers/render-app';

async function launchWithRejectedCheckIn() {
  const context = await launchToday();
  context.server.faults.respondWithError('validation_failed', { method: 'PUT' });
  await completeCheckIn({ note: 'before exam' });
  await screen.findByText('This could not be sent');
  return context;
}

/** The phone says 24 January while the server says 21 January. */
async function launchWithFastClock() {
  const context = await launchToday('2027-01-24T21:04:00-03:00');
  context.server.setClock(EVENING);
  return context;
}

describe('a rejected check-in', () => {
  it('says why, keeps its text, and is sent on Retry', async () => {
    const { server, client } = await launchWithRejectedCheckIn();
    expect(screen.getByText(/Something here was not accepted/)).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();

    await pressButton('Retry');

    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([{ note: 'before exam' }]),
    );
    expect(screen.queryByText('This could not be sent')).not.toBeOnTheScreen();
  });

  it('is discarded only after a confirmation', async () => {
    await launchWithRejectedCheckIn();
    await pressButton('Discard');
    await pressButton('Cancel');
    expect(screen.getByText('before exam')).toBeOnTheScreen();

    await pressButton('Discard');
    await pressButton('Discard for good');

    expect(await screen.findByText('How do you feel today?')).toBeOnTheScreen();
  });

  it('stays, with an error, when the phone cannot store the retry', async () => {
    const { phone } = await launchWithRejectedCheckIn();
    phone.keyValueStore.injectFailure('write');

    await pressButton('Retry');

    expect(await screen.findByText(/The phone could not store this change/)).toBeOnTheScreen();
    expect(screen.getByText('before exam')).toBeOnTheScreen();
  });
});

describe('a check-in saved with a wrong clock', () => {
  it('is sent for the date that the client confirms', async () => {
    const { server, client } = await launchWithFastClock();
    await completeCheckIn({ note: 'before exam' });

    await pressButton('Correct the date');
    expect(await screen.findByText('21 January 2027')).toBeOnTheScreen();
    expect(server.getCheckIns(client)).toEqual([]);
    await pressButton('Send with this date');

    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([
        { day: '2027-01-21', note: 'before exam' },
      ]),
    );
  });

  it('shows the check-in that it would replace', async () => {
    const { server, client } = await launchWithFastClock();
    server.addCheckIn(client, { day: '2027-01-21', emotion: 'joy', note: 'from the morning' });
    await completeCheckIn({ note: 'before exam' });

    await pressButton('Correct the date');
    expect(await screen.findByText('from the morning')).toBeOnTheScreen();
    await pressButton('Replace and send');

    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([{ note: 'before exam' }]),
    );
  });

  it('can be reached from Today after the clock is set right', async () => {
    const { server, client } = await launchWithFastClock();
    await completeCheckIn();
    await screen.findByText('This could not be sent');
    setClock(EVENING);
    server.setClock(EVENING);
    await setAppState('active');

    await pressButton(/1 entry could not be sent/);
    await pressButton('Correct the date');
    await pressButton('Send with this date');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(server.getCheckIns(client)).toMatchObject([{ day: '2027-01-21' }]);
  });
});

describe('a refused change to a thought log', () => {
  it('saves the text as a new log when another phone deleted it', async () => {
    const { server, client, app } = await launchToday();
    const thoughtLog = server.addThoughtLog(client, { situation: 'Original' });
    server.sendAs(client, 'DELETE', `/thoughtlogs/${thoughtLog.id}`);
    const fields = { ...getThoughtLogFields(thoughtLog), situation: 'Edited here' };
    await performAction(() => app.store.dispatch(saveThoughtLog({ id: thoughtLog.id, fields })));

    await pressButton(/1 entry could not be sent/);
    await pressButton('Save as new');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(server.getThoughtLogs(client)).toMatchObject([{ situation: 'Edited here' }]);
  });

  it('keeps the log when the client gives up a refused deletion', async () => {
    const { server, client, app } = await launchToday();
    const thoughtLog = server.addThoughtLog(client, {});
    server.faults.respondWithError('access_denied', { method: 'DELETE' });
    await performAction(() => app.store.dispatch(deleteThoughtLog(thoughtLog.id)));
    await pressButton(/1 entry could not be sent/);
    await screen.findByText('Deletion of a thought log');

    await pressButton('Discard');
    await pressButton('Keep the thought log');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(server.getThoughtLogs(client)).toHaveLength(1);
  });
});
