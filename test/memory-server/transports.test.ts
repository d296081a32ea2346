import { create as createAxios, type AxiosInstance } from 'axios';

import {
  createAxiosAdapter,
  createMemoryServer,
  listenOnLoopback,
  type MemoryServer,
  type TestClient,
} from '.';

const CHECK_IN = {
  day: '2027-01-31',
  emotion: 'joy',
  intensity: 2,
  updatedAt: '2027-01-31T22:30:00.000-03:00',
};

describe.each(['http', 'adapter'])('faults over the %s transport', (transport) => {
  let server: MemoryServer;
  let client: TestClient;
  let api: AxiosInstance;
  let closeListener: () => Promise<void>;

  const saveCheckIn = () => api.put('/checkins/today', CHECK_IN);

  beforeEach(async () => {
    server = createMemoryServer({ getTime: () => Date.parse(CHECK_IN.updatedAt) });
    client = server.createClient();
    const listener = await listenOnLoopback(server);
    closeListener = listener.close;
    api = createAxios({
      baseURL: listener.baseUrl,
      adapter: transport === 'http' ? 'http' : createAxiosAdapter(server),
      headers: { Authorization: `Bearer ${client.token}` },
    });
  });

  afterEach(() => closeListener());

  test('a dropped request commits nothing', async () => {
    server.faults.dropRequest();

    const error = await saveCheckIn().catch((reason) => reason);

    expect(error.isAxiosError).toBe(true);
    expect(error.response).toBeUndefined();
    expect(server.getCheckIns(client)).toEqual([]);
  });

  test('a dropped response follows the commit', async () => {
    server.faults.dropResponse();

    await expect(saveCheckIn()).rejects.toMatchObject({ isAxiosError: true });

    expect(server.getCheckIns(client)).toMatchObject([CHECK_IN]);
  });

  test('an injected error has its status, code and headers', async () => {
    server.faults.respondWithError('rate_limited');

    await expect(saveCheckIn()).rejects.toMatchObject({
      response: { status: 429, data: { code: 'rate_limited' }, headers: { 'retry-after': '1' } },
    });
  });

  test('a fault affects only `count` requests that match its filter', async () => {
    server.faults.respondWithHtml({ method: 'GET', path: '/history', count: 1 });
    const getHistory = () => api.get('/history', { params: { month: '2027-01' } });

    const responses = [await saveCheckIn(), await getHistory(), await getHistory()];

    expect(responses.map(({ data }) => data)).toMatchObject([
      CHECK_IN,
      expect.stringContaining('<!doctype html>'),
      { checkIns: [CHECK_IN] },
    ]);
  });

  test('a held request commits on release', async () => {
    const heldRequest = server.faults.holdRequest();
    const response = saveCheckIn();
    await heldRequest.arrived;
    const checkInsWhileHeld = server.getCheckIns(client);

    heldRequest.release();

    expect(checkInsWhileHeld).toEqual([]);
    expect((await response).data).toMatchObject(CHECK_IN);
  });

  test('a held response has the rows of its arrival time', async () => {
    const heldResponse = server.faults.holdResponse();
    const response = api.get('/checkins');
    await heldResponse.arrived;
    server.addCheckIn(client);

    heldResponse.release();

    expect((await response).data.items).toEqual([]);
  });
});
