import { selectRefusedEntries } from '@/store/journal';
import { selectCheckIns, selectThoughtLogs } from '@/store/journal/selectors';
import {
  applyClockCorrection,
  deleteThoughtLog,
  discardEntry,
  previewClockCorrection,
  retryEntry,
  saveThoughtLogAsNew,
  selectUnsentCount,
} from '@/store/outbox';
import { setClock } from '@test/helpers/clock';

import {
  arrangeClient,
  getRefusedKey,
  NOW,
  reconnect,
  submitCheckIn,
  submitThoughtLog,
  TODAY,
} from './fixtures';

describe('a refused entry', () => {
  async function arrangeRefusedCheckIn() {
    const context = await arrangeClient();
    context.phone.faults.respondWithError('validation_failed');
    await submitCheckIn(context.phone, { note: 'before exam' });
    return context;
  }

  it('keeps its text and its cause through a restart', async () => {
    const { phone } = await arrangeRefusedCheckIn();

    await phone.launchApp();

    expect(phone.select(selectCheckIns)).toMatchObject([
      { note: 'before exam', sync: { status: 'refused', cause: 'rejected' } },
    ]);
  });

  it('does not block the other entries', async () => {
    const { server, client, phone } = await arrangeRefusedCheckIn();

    await submitThoughtLog(phone);

    expect(server.getThoughtLogs(client)).toHaveLength(1);
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('is sent again on Retry', async () => {
    const { server, client, phone } = await arrangeRefusedCheckIn();

    await phone.runThunk(retryEntry(getRefusedKey(phone)));

    expect(server.getCheckIns(client)).toMatchObject([{ note: 'before exam' }]);
  });

  it('leaves the phone on Discard', async () => {
    const { phone } = await arrangeRefusedCheckIn();

    await phone.runThunk(discardEntry(getRefusedKey(phone)));

    expect(phone.select(selectCheckIns)).toEqual([]);
    expect(phone.listStoredKeys(/outbox/)).toEqual([]);
  });

  it('does not take a later edit with it on Discard', async () => {
    const { phone } = await arrangeRefusedCheckIn();
    const key = getRefusedKey(phone);
    phone.disconnect();
    await submitCheckIn(phone, { note: 'edited' });

    await phone.runThunk(discardEntry(key));

    expect(phone.select(selectCheckIns)).toMatchObject([{ note: 'edited' }]);
  });

  it('shows the log again when the change was a deletion', async () => {
    const { phone } = await arrangeClient();
    const id = await submitThoughtLog(phone);
    phone.faults.respondWithError('access_denied');

    await phone.runThunk(deleteThoughtLog(id));

    expect(phone.select(selectThoughtLogs)).toMatchObject([{ id, sync: { status: 'refused' } }]);
  });
});

describe('an edit of a log that another phone deleted', () => {
  async function arrangeOrphanedEdit() {
    const context = await arrangeClient();
    const id = await submitThoughtLog(context.phone);
    context.server.sendAs(context.client, 'DELETE', `/thoughtlogs/${id}`);
    await submitThoughtLog(context.phone, { id, situation: 'edited' });
    return context;
  }

  it('keeps its text', async () => {
    const { phone } = await arrangeOrphanedEdit();

    expect(phone.select(selectThoughtLogs)).toMatchObject([
      { situation: 'edited', sync: { status: 'refused', cause: 'deletedElsewhere' } },
    ]);
  });

  it('can be saved as a new log', async () => {
    const { server, client, phone } = await arrangeOrphanedEdit();

    const id = await phone.runThunk(saveThoughtLogAsNew(getRefusedKey(phone)));

    expect(server.getThoughtLogs(client)).toMatchObject([{ id, situation: 'edited' }]);
    expect(phone.select(selectThoughtLogs)).toMatchObject([{ id }]);
  });

  it('leaves no older version behind on Discard', async () => {
    const { phone } = await arrangeOrphanedEdit();

    await phone.runThunk(discardEntry(getRefusedKey(phone)));

    expect(phone.select(selectThoughtLogs)).toEqual([]);
  });
});

describe('a phone whose clock is three days ahead', () => {
  async function arrangeWrongClock() {
    const context = await arrangeClient();
    setClock('2027-01-14T10:00:00-03:00');
    context.server.setClock(NOW);
    return context;
  }

  it('has its check-in refused for the clock', async () => {
    const { phone } = await arrangeWrongClock();

    await submitCheckIn(phone);

    expect(phone.select(selectRefusedEntries)).toMatchObject([{ cause: 'clockSkew' }]);
  });

  it('names the corrected day and the check-in that it would replace', async () => {
    const { server, client, phone } = await arrangeWrongClock();
    server.addCheckIn(client, { day: TODAY, note: 'from the other phone' });
    await submitCheckIn(phone);

    const preview = await phone.runThunk(previewClockCorrection(getRefusedKey(phone)));

    expect(preview).toMatchObject({
      day: TODAY,
      replacedCheckIn: { note: 'from the other phone' },
    });
  });

  it('sends the corrected check-in, even over a later one', async () => {
    const { server, client, phone } = await arrangeWrongClock();
    server.addCheckIn(client, { updatedAt: `${TODAY}T10:20:00.000-03:00` });
    await submitCheckIn(phone, { note: 'corrected' });
    await phone.runThunk(previewClockCorrection(getRefusedKey(phone)));

    await phone.runThunk(applyClockCorrection(getRefusedKey(phone)));

    expect(server.getCheckIns(client)).toMatchObject([{ day: TODAY, note: 'corrected' }]);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it('moves the time at which a new log happened by the same difference', async () => {
    const { server, client, phone } = await arrangeWrongClock();
    await submitThoughtLog(phone, { occurredAt: '2027-01-14T08:15:00.000-03:00' });

    await phone.runThunk(applyClockCorrection(getRefusedKey(phone)));

    expect(server.getThoughtLogs(client)).toMatchObject([
      { occurredAt: `${TODAY}T08:15:00.000-03:00` },
    ]);
  });

  it('keeps the time at which an edited log happened', async () => {
    const { server, client, phone } = await arrangeWrongClock();
    const { id, occurredAt } = server.addThoughtLog(client, {
      occurredAt: '2027-01-05T08:15:00.000-03:00',
    });
    await reconnect(phone);
    await submitThoughtLog(phone, { id, occurredAt, situation: 'edited' });

    await phone.runThunk(applyClockCorrection(getRefusedKey(phone)));

    expect(server.getThoughtLogs(client)).toMatchObject([{ occurredAt, situation: 'edited' }]);
  });

  it('can correct an entry that is first sent after the clock was fixed', async () => {
    const { server, client, phone } = await arrangeWrongClock();
    phone.disconnect();
    await submitCheckIn(phone);
    setClock(NOW);
    server.setClock(NOW);
    await reconnect(phone);

    await phone.runThunk(applyClockCorrection(getRefusedKey(phone)));

    expect(server.getCheckIns(client)).toMatchObject([{ day: TODAY }]);
  });
});
