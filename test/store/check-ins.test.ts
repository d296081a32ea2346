import { getClockTime } from '@/domain/days';
import { selectCheckIn } from '@/store/journal';
import { selectCheckIns } from '@/store/journal/selectors';
import { selectUnsentCount } from '@/store/outbox';
import { setClock, withTimeZone } from '@test/helpers/clock';
import { createSignedInPhone } from '@test/helpers/test-phone';

import { arrangeClient, reconnect, submitCheckIn, submitThoughtLog, TODAY } from './fixtures';

describe('saving a check-in', () => {
  it('shows it as pending while the server has not answered', async () => {
    const { phone } = await arrangeClient();
    phone.faults.holdRequest();

    await submitCheckIn(phone, { note: 'before exam' });

    expect(phone.select(selectCheckIns)).toMatchObject([
      { day: TODAY, note: 'before exam', sync: { status: 'pending' } },
    ]);
  });

  it('shows it as synced once the server confirms it', async () => {
    const { phone } = await arrangeClient();

    await submitCheckIn(phone);

    expect(phone.select(selectCheckIns)).toMatchObject([{ sync: { status: 'synced' } }]);
    expect(phone.listStoredKeys(/outbox/)).toEqual([]);
  });

  it('replaces the earlier one of the same day', async () => {
    const { server, client, phone } = await arrangeClient();
    await submitCheckIn(phone, { emotion: 'anxiety', intensity: 4 });

    await submitCheckIn(phone, { emotion: 'joy', intensity: 2 });

    expect(server.getCheckIns(client)).toMatchObject([{ emotion: 'joy', intensity: 2 }]);
  });

  it.each(['confirmed', 'lost'])(
    'replaces one whose response was %s after the clock moved back ten minutes',
    async (response) => {
      const { server, client, phone } = await arrangeClient();
      if (response === 'lost') phone.faults.dropResponse();
      await submitCheckIn(phone, { note: 'first' });
      setClock(`${TODAY}T09:50:00-03:00`);

      await submitCheckIn(phone, { note: 'second' });

      expect(server.getCheckIns(client)).toMatchObject([{ note: 'second' }]);
    },
  );

  it('shows the latest of two offline saves on both phones', async () => {
    const { server, client, phone } = await arrangeClient();
    const otherPhone = await createSignedInPhone(server, client);
    phone.disconnect();
    await submitCheckIn(phone, { note: 'earlier' });
    setClock(`${TODAY}T11:00:00-03:00`);
    await submitCheckIn(otherPhone, { note: 'later' });

    await reconnect(phone);

    expect(server.getCheckIns(client)).toMatchObject([{ note: 'later' }]);
    expect(phone.select(selectCheckIns)).toMatchObject([{ note: 'later' }]);
    expect(otherPhone.select(selectCheckIns)).toMatchObject([{ note: 'later' }]);
  });
});

describe('the day of an entry', () => {
  it('is the day of the save, whenever it syncs', async () => {
    const { server, client, phone } = await arrangeClient();
    phone.disconnect();
    await submitCheckIn(phone);
    setClock('2027-01-13T08:00:00-03:00');

    await reconnect(phone);

    expect(server.getCheckIns(client)).toMatchObject([{ day: TODAY }]);
  });

  it('is 31 January at 22:30, when UTC is already in February', async () => {
    const { server, client, phone } = await arrangeClient();
    setClock('2027-01-31T22:30:00-03:00');

    await submitCheckIn(phone);
    await submitThoughtLog(phone);

    expect(server.sendAs(client, 'GET', '/history?month=2027-01').body).toMatchObject({
      checkIns: [{ day: '2027-01-31' }],
      thoughtLogs: [{ day: '2027-01-31' }],
    });
  });

  it('is the new day after midnight, and the earlier day is untouched', async () => {
    const { server, client, phone } = await arrangeClient();
    setClock(`${TODAY}T23:58:00-03:00`);
    await submitCheckIn(phone, { note: 'evening' });
    setClock('2027-01-12T00:02:00-03:00');

    await submitCheckIn(phone, { note: 'night' });

    expect(server.getCheckIns(client)).toMatchObject([
      { day: '2027-01-12', note: 'night' },
      { day: TODAY, note: 'evening' },
    ]);
  });

  it('stays the same after the phone moves to Manaus', async () => {
    const { phone } = await arrangeClient();
    setClock('2027-01-20T21:00:00-03:00');
    await submitCheckIn(phone);
    setClock('2027-01-21T00:30:00-03:00');
    await submitCheckIn(phone);

    await withTimeZone('America/Manaus', () => phone.launchApp());

    const entries = phone.select(selectCheckIns);
    expect(entries.map(({ day, updatedAt }) => [day, getClockTime(updatedAt)])).toEqual([
      ['2027-01-20', '21:00'],
      ['2027-01-21', '00:30'],
    ]);
  });
});

describe('the text of a note', () => {
  it.each([
    ['499 letters and an emoji', `${'a'.repeat(499)}😀`],
    ['punctuation and markup', ' a, "b"\n<b>=1+1</b> coração 👩‍👩‍👧 '],
  ])('reaches the server and survives a restart unchanged: %s', async (_name, note) => {
    const { server, client, phone } = await arrangeClient();

    await submitCheckIn(phone, { note });
    phone.disconnect();
    await phone.launchApp();

    expect(server.getCheckIns(client)).toMatchObject([{ note }]);
    expect(phone.select((state) => selectCheckIn(state, TODAY))?.note).toBe(note);
  });

  it('is refused, never cut, above 500 code points', async () => {
    const { phone } = await arrangeClient();

    const save = submitCheckIn(phone, { note: `${'a'.repeat(500)}😀` });

    await expect(save).rejects.toThrow('{"note":"too_long"}');
    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it('loses NUL and lone surrogates, which the server would refuse', async () => {
    const { server, client, phone } = await arrangeClient();

    await submitCheckIn(phone, { note: 'a\0b\ud83dc' });

    expect(server.getCheckIns(client)).toMatchObject([{ note: 'abc' }]);
  });
});
