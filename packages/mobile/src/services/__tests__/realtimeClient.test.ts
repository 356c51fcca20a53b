import { EventEmitter, once } from 'node:events';
import {
  ScriptedSocketServer,
  SESSION_EXPIRED_CLOSE_CODE,
} from '../../../dev/realtime/ScriptedSocketServer';
import type { BoundingBox } from '../api.generated';
import {
  computeRetryDelayMs,
  FIRST_RETRY_DELAY_MS,
  PING_INTERVAL_MS,
  RealtimeClient,
} from '../realtimeClient';
import { REQUEST_TIMEOUT_MS } from '../serverConnection';

const BBOX: BoundingBox = [-56.2, -34.95, -56.1, -34.85];

let server: ScriptedSocketServer;
let client: RealtimeClient;
let events: EventEmitter;
let openSocket: jest.Mock;
let onInterrupted: jest.Mock;

async function connectClient(token: string | null = null) {
  client.connect(token);
  await once(events, 'connected');
}

async function breakConnection() {
  server.closeSockets();
  await once(events, 'interrupted');
}

async function readMessagesUntilPing(connectionIndex: number) {
  await server.waitUntil(() =>
    server.messagesByConnection[connectionIndex]?.some(
      ({ type }) => type === 'ping'
    )
  );
  return server.messagesByConnection[connectionIndex];
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await ScriptedSocketServer.start();
  events = new EventEmitter();
  openSocket = jest.fn(server.openSocket);
  onInterrupted = jest.fn(() => events.emit('interrupted'));
  client = new RealtimeClient(openSocket, {
    onMessage: message => events.emit(message.type),
    onConnected: () => events.emit('connected'),
    onInterrupted,
    onTokenRejected: () => events.emit('tokenRejected'),
  });
});

afterEach(async () => {
  client.disconnect();
  await server.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('authenticates before it subscribes', async () => {
  client.subscribeToArea('viewport', BBOX);
  await connectClient('session-token');

  expect(await readMessagesUntilPing(0)).toEqual([
    { type: 'authenticate', token: 'session-token' },
    { type: 'subscribe', area: 'viewport', bbox: BBOX },
    { type: 'ping' },
  ]);
});

test('sends a new subscription on the open socket', async () => {
  await connectClient();
  client.subscribeToArea('route', BBOX);
  await once(events, 'subscribed');

  expect(server.messagesByConnection[0]?.at(-1)).toEqual({
    type: 'subscribe',
    area: 'route',
    bbox: BBOX,
  });
});

test('defers a subscription until the handshake has finished', async () => {
  client.connect(null);
  client.subscribeToArea('route', BBOX);

  expect(await readMessagesUntilPing(0)).toEqual([
    { type: 'subscribe', area: 'route', bbox: BBOX },
    { type: 'ping' },
  ]);
});

test('reports a connection only for the first message of a socket', async () => {
  await connectClient();
  const onConnected = jest.fn();
  events.on('connected', onConnected);
  server.emitMessages({ type: 'pong' });
  await once(events, 'pong');

  expect(onConnected).not.toHaveBeenCalled();
});

test('closes the socket of the previous token', async () => {
  await connectClient('session-token');
  const close = jest.spyOn(openSocket.mock.results[0]!.value, 'close');
  client.connect(null);

  expect(close).toHaveBeenCalled();
});

test('renews the latest subscription after a reconnect', async () => {
  await connectClient();
  client.subscribeToArea('route', [0, 0, 1, 1]);
  await breakConnection();
  client.subscribeToArea('route', BBOX);
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(await readMessagesUntilPing(1)).toEqual([
    { type: 'subscribe', area: 'route', bbox: BBOX },
    { type: 'ping' },
  ]);
});

test('waits longer after a second consecutive failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await connectClient();
  server.isSilent = true;
  await breakConnection();
  jest.advanceTimersByTime(1000);
  await readMessagesUntilPing(1);
  await breakConnection();

  jest.advanceTimersByTime(1999);
  expect(openSocket).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(1);
  expect(openSocket).toHaveBeenCalledTimes(3);
});

test('resets the backoff once the server answers', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await connectClient();
  await breakConnection();
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  await once(events, 'connected');
  await breakConnection();
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(openSocket).toHaveBeenCalledTimes(3);
});

test.each([
  { failureCount: 0, random: 0, expectedMs: 500 },
  { failureCount: 3, random: 0.5, expectedMs: 6000 },
  { failureCount: 5000, random: 1, expectedMs: 30_000 },
])(
  'retries after $expectedMs ms with $failureCount failures and jitter $random',
  ({ failureCount, random, expectedMs }) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(random);

    expect(computeRetryDelayMs(failureCount)).toBe(expectedMs);
  }
);

test('treats an unanswered ping as a dead connection', async () => {
  await connectClient();
  server.isSilent = true;
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  await server.waitUntil(() => server.messagesByConnection[0]?.length === 2);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('keeps a connection that answers its ping', async () => {
  await connectClient();
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  await once(events, 'pong');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(onInterrupted).not.toHaveBeenCalled();
});

test('abandons a handshake that does not finish in time', () => {
  client.connect(null);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('closes a socket that timed out', () => {
  client.connect(null);
  const close = jest.spyOn(openSocket.mock.results[0]!.value, 'close');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(close).toHaveBeenCalled();
});

test('reconnects as a guest after the server rejects the token', async () => {
  await connectClient('revoked-token');
  server.closeSockets(SESSION_EXPIRED_CLOSE_CODE);
  await once(events, 'tokenRejected');
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(await readMessagesUntilPing(1)).toEqual([{ type: 'ping' }]);
});

test('cancels a scheduled retry on disconnect', async () => {
  await connectClient();
  await breakConnection();
  client.disconnect();
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
