import { createLocalDatabase } from '../lib/sync/localDatabase';
import { DEFAULT_TIMING } from '../lib/sync/timing';
import { createAccountStore } from './accountStore';
import { createBandStore } from './bandStore';
import { createConnectionStore } from './connectionStore';
import { createDeviceSettingsStore } from './deviceSettingsStore';
import { createDrafts } from './drafts';
import { createLibraryStore } from './libraryStore';
import { createLiveStore } from './liveStore';
import { createPreferencesStore } from './preferencesStore';

/**
 * Creates the app's stores from `services`. They touch neither storage nor the network until
 * `startSync`, which returns the function that stops them.
 */
export function createStores({ firebase, storage, createId, appState, timingOverrides }) {
  const timing = { ...DEFAULT_TIMING, ...timingOverrides };
  const database = createLocalDatabase(storage, ({ hasFailed }) =>
    library.setStorageError(hasFailed),
  );
  const connection = createConnectionStore({ firebase, database, appState, timing });
  const { connectionMonitor, callServer } = connection;
  const context = { firebase, database, createId, timing, connectionMonitor, callServer };

  const deviceSettings = createDeviceSettingsStore(context);
  const preferences = createPreferencesStore(context);
  const band = createBandStore(context);
  const library = createLibraryStore(context);
  const drafts = createDrafts(context);
  const live = createLiveStore({
    ...context,
    connectionStore: connection.store,
    libraryStore: library.store,
  });

  function openBand(scope) {
    const closeFunctions = [band, library, drafts, live].map((part) => part.openBand(scope));
    return () => closeFunctions.forEach((closeBand) => closeBand());
  }

  const account = createAccountStore(context, preferences.store, {
    loadDevice: deviceSettings.loadSettings,
    openUser: preferences.openUser,
    openBand,
  });

  function startSync() {
    const stopConnection = connection.startConnection();
    const stopAccount = account.startAccount();
    return () => {
      stopConnection();
      stopAccount();
    };
  }

  return {
    account: account.store,
    band: band.store,
    library: library.store,
    live: live.store,
    preferences: preferences.store,
    connection: connection.store,
    deviceSettings: deviceSettings.store,
    drafts: drafts.actions,
    startSync,
  };
}
