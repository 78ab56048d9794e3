import { FakeWebSocket } from '../../jest/FakeWebSocket';
import type { TokenSource } from './authentication';
import { LiveSocket } from './socket';

function openSocket(tokenSource: TokenSource | null = null) {
  const listeners = { onEvent: jest.fn(), onReconnected: jest.fn() };
  return { ...listeners, socket: new LiveSocket({ apiUrl: 'https://api.school.test', tokenSource, ...listeners }) };
}

function createTokenSource() {
  let accessToken = 'old-token';
  return {
    getAccessToken: () => accessToken,
    refreshAccessToken: jest.fn(async () => void (accessToken = 'new-token')),
  };
}

/** Closes the connection from the server's side, and returns the delay until the next one. */
async function dropConnection(code?: number) {
  const closeTime = Date.now();
  FakeWebSocket.getLatest().emitClose(code);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closeTime;
}

const random = jest.spyOn(Math, 'random');

beforeEach(() => void random.mockReturnValue(1));
afterAll(() => random.mockRestore());

test('the token is sent in the first message and not in the URL', () => {
  openSocket(createTokenSource());

  FakeWebSocket.getLatest().emitHandshake();

  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: 'wss://api.school.test/ws/updates',
    sentMessages: [{ type: 'authenticate', accessToken: 'old-token' }],
  });
});

test('events reach the listener, and protocol replies do not', () => {
  const { onEvent } = openSocket();

  FakeWebSocket.getLatest().emitHandshake();
  FakeWebSocket.getLatest().emitMessage({ type: 'member_changed' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'member_changed' }]]);
});

test('the reconnection delay doubles up to 30 s', async () => {
  openSocket();

  for (const expectedDelay of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
    expect(await dropConnection()).toBe(expectedDelay);
  }
  expect(FakeWebSocket.instances).toHaveLength(8);
});

test('the jitter shortens the delay by at most half', async () => {
  random.mockReturnValue(0);
  openSocket();

  expect(await dropConnection()).toBe(500);
});

test('a successful connection resets the delay', async () => {
  openSocket();
  await dropConnection();
  await dropConnection();

  FakeWebSocket.getLatest().emitHandshake();

  expect(await dropConnection()).toBe(1_000);
});

test('a reconnection is reported once, and the first connection is not', async () => {
  const { onReconnected } = openSocket();
  FakeWebSocket.getLatest().emitHandshake();
  await dropConnection();
  expect(onReconnected).not.toHaveBeenCalled();

  FakeWebSocket.getLatest().emitHandshake();
  FakeWebSocket.getLatest().emitMessage({ type: 'pong' });

  expect(onReconnected).toHaveBeenCalledTimes(1);
});

test('an answered ping keeps the connection', () => {
  openSocket(createTokenSource());
  const connection = FakeWebSocket.getLatest();
  connection.emitHandshake();

  jest.advanceTimersByTime(25_000);
  connection.emitMessage({ type: 'pong' });
  jest.advanceTimersByTime(25_000);

  expect(connection.sentMessages.map(({ type }) => type)).toEqual(['authenticate', 'ping', 'ping']);
  expect(connection.isClosed).toBe(false);
});

test('an unanswered ping replaces the connection', () => {
  openSocket();
  FakeWebSocket.getLatest().emitHandshake();

  jest.advanceTimersByTime(2 * 25_000 + 1_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a connection that never opens is replaced', () => {
  openSocket();

  jest.advanceTimersByTime(25_000 + 1_000);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true, sentMessages: [] }, { isClosed: false }]);
});

test.each([
  [4401, 'new-token'],
  [1006, 'old-token'],
])('after the close code %d, the next connection sends the %s', async (code, accessToken) => {
  openSocket(createTokenSource());

  await dropConnection(code);
  FakeWebSocket.getLatest().emitHandshake();

  expect(FakeWebSocket.instances[1].sentMessages).toEqual([{ type: 'authenticate', accessToken }]);
});

test('a failed token refresh still leads to a reconnection', async () => {
  const tokenSource = createTokenSource();
  tokenSource.refreshAccessToken.mockRejectedValue(new Error('Network Error'));
  openSocket(tokenSource);

  await dropConnection(4401);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('closing during a token refresh stops the reconnection', async () => {
  const { socket } = openSocket(createTokenSource());
  FakeWebSocket.getLatest().emitClose(4401);

  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('closing during the delay stops the reconnection', async () => {
  const { socket } = openSocket();
  FakeWebSocket.getLatest().emitClose();
  await jest.advanceTimersByTimeAsync(500);

  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
