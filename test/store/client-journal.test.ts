import { clientJournalApi } from '@/store/api/client-journal';
import { clientsApi } from '@/store/api/clients';
import { linksApi } from '@/store/api/links';
import { selectAccount, signOut } from '@/store/session';
import { withTimeZone } from '@test/helpers/clock';
import { createSignedInPhone } from '@test/helpers/test-phone';
import type { TestPhone } from '@test/helpers/test-phone';

import { arrangeClient, TODAY } from './fixtures';

const { getClientMonth, getClientDayRange, getClientCheckIns } = clientJournalApi.endpoints;

const serializeState = (phone: TestPhone) => JSON.stringify(phone.store.getState());
const listStoredValues = ({ adapters }: TestPhone) => [
  ...adapters.keyValueStore.values,
  ...adapters.secureStore.values,
];

/** A psychologist's phone that has read a client's month. */
async function arrangeReader() {
  const { server, client } = await arrangeClient();
  server.addCheckIn(client, { day: TODAY, note: 'confidential' });
  const phone = await createSignedInPhone(server, client.psychologist);
  const valuesBeforeReading = listStoredValues(phone);
  const query = { clientId: client.id, month: '2027-01' };
  await phone.runThunk(clientsApi.endpoints.getClients.initiate());
  await phone.runThunk(getClientMonth.initiate(query));
  return { server, client, phone, query, valuesBeforeReading };
}

describe("a client's entries on a psychologist's phone", () => {
  it('are in memory and never in storage', async () => {
    const { phone, valuesBeforeReading } = await arrangeReader();

    expect(serializeState(phone)).toContain('confidential');
    expect(listStoredValues(phone)).toEqual(valuesBeforeReading);
    expect(phone.listStoredKeys()).toEqual([]);
  });

  it('leave memory when the psychologist ends the link', async () => {
    const { client, phone } = await arrangeReader();

    await phone.runThunk(linksApi.endpoints.endLink.initiate(client.linkId));

    expect(serializeState(phone)).not.toContain('confidential');
  });

  it('leave memory when the client list shows the link as ended', async () => {
    const { server, client, phone } = await arrangeReader();
    server.sendAs(client, 'POST', `/links/${client.linkId}/end`);

    await phone.runThunk(clientsApi.endpoints.getClients.initiate());

    expect(serializeState(phone)).not.toContain('confidential');
  });

  it('leave memory when a read is denied', async () => {
    const { server, client, phone, query } = await arrangeReader();
    server.sendAs(client, 'POST', `/links/${client.linkId}/end`);

    await phone.runThunk(getClientMonth.initiate(query));

    expect(serializeState(phone)).not.toContain('confidential');
  });

  it('leave memory at sign-out', async () => {
    const { client, phone } = await arrangeReader();

    await phone.runThunk(signOut());

    expect(serializeState(phone)).not.toContain(client.id);
  });

  it("keep the client's days in a range over three months, in another time zone", async () => {
    const { server, client, phone } = await arrangeReader();
    for (const day of ['2026-01-30', '2026-01-31', '2026-03-01', '2026-03-02']) {
      server.addCheckIn(client, { updatedAt: `${day}T22:30:00.000-03:00` });
    }
    const range = { clientId: client.id, firstDay: '2026-01-31', lastDay: '2026-03-01' };

    await withTimeZone('Asia/Tokyo', () => phone.runThunk(getClientDayRange.initiate(range)));

    const { data } = phone.select(getClientDayRange.select(range));
    expect(data?.checkIns.map(({ day }) => day)).toEqual(['2026-01-31', '2026-03-01']);
  });

  it('are paged by cursor', async () => {
    const { server, client, phone } = await arrangeReader();
    for (let day = 1; day <= 31; day++) {
      server.addCheckIn(client, { day: `2026-12-${String(day).padStart(2, '0')}` });
    }
    const query = { clientId: client.id };
    await phone.runThunk(getClientCheckIns.initiate(query));

    const { data } = await phone.runThunk(
      getClientCheckIns.initiate(query, { direction: 'forward' }),
    );

    expect(data?.pages.map(({ items }) => items.length)).toEqual([30, 2]);
  });
});

it('a client who stops sharing sees the link as ended', async () => {
  const { client, phone } = await arrangeClient();

  await phone.runThunk(linksApi.endpoints.endLink.initiate(client.linkId));

  expect(phone.select(selectAccount)?.careLink?.status).toBe('ended');
});
