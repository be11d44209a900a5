import { randomUUID } from 'node:crypto';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { createEmulatorClients, waitForUnsubscriptions } from '../../dev/emulatorClients';
import { createStores } from '../../src/stores/createStores';
import { startFaultProxy } from './faultProxy';
import { createMemoryStorage } from './memoryStorage';
import { waitUntil } from './waitUntil';

// The SDKs log each request that the proxy fails.
setLogLevel('silent');
setLiteLogLevel('silent');

const FAST_TIMING = { probeIntervalMs: 100, minRetryDelayMs: 100, publishIntervalMs: 5 };
const STORE_NAMES = ['account', 'band', 'library', 'preferences', 'connection', 'deviceSettings'];

const openClients = new Set();
const appDeletions = [];

/** Keeps the Auth user in `storage`. The SDK's Node build has no `getReactNativePersistence`. */
function createStoragePersistence(storage) {
  return class {
    type = 'LOCAL';
    _isAvailable = async () => true;
    _set = (key, value) => storage.setItem(key, JSON.stringify(value));
    _get = async (key) => JSON.parse(await storage.getItem(key));
    _remove = (key) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };
}

/**
 * Starts the data layer of one device, with its own `storage` and its own `proxy` to the emulators.
 * `client.library` is the current state of `client.stores.library`, and so on for each store.
 */
export async function startTestClient({ storage = createMemoryStorage(), timing } = {}) {
  const proxy = await startFaultProxy();
  const appName = randomUUID();
  const foregroundListeners = new Set();
  let stopSync = null;

  function subscribeToForeground(listener) {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  }

  const client = {
    proxy,
    storage,

    /** `launchTiming` overrides the client's `timing` until the next launch. */
    async launchApp(launchTiming) {
      const authPersistence = createStoragePersistence(storage);
      const firebase = createEmulatorClients({ authPersistence, appName, ports: proxy.ports });
      const appState = { subscribeToForeground };
      client.firebase = firebase;
      const timingOverrides = { ...FAST_TIMING, ...timing, ...launchTiming };
      client.stores = createStores({
        firebase,
        storage,
        createId: randomUUID,
        appState,
        timingOverrides,
      });
      stopSync = client.stores.startSync();
      await waitUntil(() => client.account.status !== 'loading');
      await waitUntil(() => client.account.status !== 'ready' || client.library.isLoaded);
    },

    async quitApp() {
      if (!stopSync) return;
      stopSync();
      stopSync = null;
      await waitForNextTurn();
      await waitForUnsubscriptions(client.firebase);
      // The deletion waits for open requests, which a dropping proxy ends only when it stops.
      appDeletions.push(deleteApp(client.firebase.app));
    },

    async restartApp(launchTiming) {
      await client.quitApp();
      await client.launchApp(launchTiming);
    },

    enterForeground: () => foregroundListeners.forEach((onForeground) => onForeground()),
  };
  for (const name of STORE_NAMES) {
    Object.defineProperty(client, name, { get: () => client.stores[name].getState() });
  }

  openClients.add(client);
  await client.launchApp();
  return client;
}

/** Starts a client, signs in `member` (from `seedBand`), and waits for the band's data. */
export async function startSignedInClient({ email, password }, options) {
  const client = await startTestClient(options);
  await client.account.signIn({ email, password });
  await waitUntil(() => client.library.hasSynced && client.preferences.profile.displayName);
  await waitUntil(() => client.band.band && client.band.members.length > 0);
  return client;
}

/** Stops every client. Call it in `afterEach`. */
export async function stopTestClients() {
  const clients = [...openClients];
  openClients.clear();
  await Promise.all(clients.map((client) => client.quitApp()));
  await Promise.all(clients.map((client) => client.proxy.stopProxy()));
  await Promise.all(appDeletions.splice(0));
}
