import { startTestClient, stopTestClients } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { getSong, saveSong, startBand, waitForVersion, waitUntilSettled } from './scenario';

const HOUR_MS = 3_600_000;

afterEach(async () => {
  jest.restoreAllMocks();
  await stopTestClients();
});

test('monitoring notices a silent drop and the recovery', async () => {
  const { client } = await startBand({ timing: { probeTimeoutMs: 1000 } });
  const onlineValues = [];
  client.proxy.dropTraffic();
  client.stores.connection.subscribe(({ isOnline }) => onlineValues.push(isOnline));

  const stopMonitoring = client.connection.startMonitoring();
  await waitUntil(() => onlineValues.length > 0);
  stopMonitoring();
  client.proxy.restoreNetwork();
  await waitUntil(() => onlineValues.length > 1);

  expect(onlineValues).toEqual([false, true]);
});

test('returning to the foreground notices a silent drop', async () => {
  const client = await startTestClient({ timing: { probeTimeoutMs: 50 } });
  client.proxy.dropTraffic();
  expect(client.connection.isOnline).toBe(true);

  client.enterForeground();

  await expect(waitUntil(() => !client.connection.isOnline)).resolves.toBe(true);
});

test('a signed-out device on a slow network is online', async () => {
  const client = await startTestClient();
  client.proxy.setLatency(150);

  expect(await client.connection.checkConnection()).toBe(true);
});

test("a bandmate's edit during an outage arrives after it", async () => {
  const { client, bandmate } = await startBand({ memberCount: 2 });
  client.proxy.resetConnections();
  await client.connection.checkConnection();
  await saveSong(bandmate, { bpm: 120 });
  await waitUntilSettled(bandmate);

  client.proxy.restoreNetwork();
  await waitForVersion(client, 2);

  expect(getSong(client).bpm).toBe(120);
});

test('the server clock corrects a wrong device clock, also after an offline restart', async () => {
  const { client } = await startBand();
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() - HOUR_MS);

  await client.connection.waitForServerClock();
  client.proxy.resetConnections();
  await client.restartApp();

  expect(Math.abs(client.connection.getServerTimeMs() - getRealTimeMs())).toBeLessThan(15_000);
});

test('a callable sent while monitoring carries a deadline', async () => {
  const { client } = await startBand();
  const stopMonitoring = client.connection.startMonitoring();
  await client.connection.waitForServerClock();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await client.band.callBandFunction('renameBand', { name: 'The Tides' });
  stopMonitoring();

  const [, { body }] = fetchSpy.mock.calls.find(([url]) => String(url).endsWith('/renameBand'));
  expect(JSON.parse(body).data.deadlineMs).toBeGreaterThan(Date.now());
});
