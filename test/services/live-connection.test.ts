import { openLiveConnection } from '@/services/live-connection';
import { getOpenSocket } from '@test/helpers/fake-socket';

let closeConnection: () => void;

function openConnection(apiBaseUrl = 'https://api.test') {
  const getToken = jest.fn(() => 'first-token');
  closeConnection = openLiveConnection({
    apiBaseUrl,
    getToken,
    onConnect: jest.fn(),
    onEvent: jest.fn(),
    onSessionExpired: jest.fn(),
  });
  return { socket: getOpenSocket(), getToken };
}

/** Refuses the current attempt and returns the milliseconds until the next one. */
function measureRetryDelay(): number {
  const refusalTime = Date.now();
  getOpenSocket().emit('connect_error', new Error('service_unavailable'));
  jest.runOnlyPendingTimers();
  return Date.now() - refusalTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  closeConnection();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('connects over WebSocket only, under the path of the API', () => {
  const { socket } = openConnection('https://api.test/journal/');

  expect(socket.origin).toBe('https://api.test');
  expect(socket.options).toMatchObject({ path: '/journal/socket.io', transports: ['websocket'] });
});

test('reconnects with the current token', () => {
  const { socket, getToken } = openConnection();
  getToken.mockReturnValue('second-token');

  socket.emit('disconnect', 'transport close');
  jest.runOnlyPendingTimers();

  expect(socket.sentTokens).toEqual(['first-token', 'second-token']);
});

test('doubles the delay after each refusal, up to five minutes', () => {
  openConnection();

  const delaySeconds = Array.from({ length: 10 }, () => measureRetryDelay() / 1000);

  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('resets the delay after a successful connection', () => {
  const { socket } = openConnection();
  measureRetryDelay();

  socket.emit('connect');

  expect(measureRetryDelay()).toBe(2000);
});

test('cancels a scheduled retry when it is closed', () => {
  const { socket } = openConnection();
  socket.emit('disconnect', 'transport close');

  closeConnection();

  expect(socket.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
