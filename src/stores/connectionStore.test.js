import { probeServer, resetNetwork } from '../lib/firebase/network';
import { DEFAULT_TIMING } from '../lib/sync/timing';
import { createConnectionStore } from './connectionStore';

jest.mock('../lib/firebase/network', () => ({ probeServer: jest.fn(), resetNetwork: jest.fn() }));
jest.mock('../lib/sync/serverClock', () => ({
  createServerClock: () => ({ loadOffset: jest.fn(), refreshOffset: jest.fn() }),
}));

const dropTraffic = () => probeServer.mockReturnValue(new Promise(() => {}));
const restoreNetwork = () => probeServer.mockResolvedValue();

function startStore() {
  const appState = { subscribeToForeground: () => jest.fn() };
  const { store, startConnection } = createConnectionStore({ appState, timing: DEFAULT_TIMING });
  startConnection();
  return store;
}

async function startOfflineStore() {
  const store = startStore();
  store.getState().startMonitoring();
  dropTraffic();
  await jest.advanceTimersByTimeAsync(5000);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  restoreNetwork();
});
afterEach(() => jest.useRealTimers());

test('a silent drop shows within 5 s while monitoring', async () => {
  const store = await startOfflineStore();

  expect(store.getState().isOnline).toBe(false);
});

test('a recovery shows within 2 s', async () => {
  const store = await startOfflineStore();

  restoreNetwork();
  await jest.advanceTimersByTimeAsync(2000);

  expect(store.getState().isOnline).toBe(true);
});

test("a recovery resets the SDK's network once, although earlier probes still time out", async () => {
  await startOfflineStore();

  restoreNetwork();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(resetNetwork).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 2],
  [2, 0],
])('after %i of 2 monitors stop, 3 s bring %i probes', async (stoppedCount, expectedProbeCount) => {
  const { startMonitoring } = startStore().getState();
  const stopFunctions = [startMonitoring(), startMonitoring()];

  stopFunctions.slice(0, stoppedCount).forEach((stopMonitoring) => stopMonitoring());
  await jest.advanceTimersByTimeAsync(3000);

  expect(probeServer).toHaveBeenCalledTimes(expectedProbeCount);
});
