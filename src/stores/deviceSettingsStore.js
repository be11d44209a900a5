import { createStore } from 'zustand/vanilla';
import { DEVICE_TABLES } from '../lib/sync/storedFormats';

const DEFAULT_DEVICE_SETTINGS = {
  textScale: 1,
  stageScale: 1.75,
  isStageLocked: false,
  autoscrollSpeed: 3,
  areDiagramsVisible: true,
  librarySort: 'title',
  joinedSessionId: null,
  dismissedInvalidIds: [],
};

/** Settings that belong to the device, whoever is signed in. */
export function createDeviceSettingsStore({ database }) {
  const store = createStore((setState, getState) => ({
    ...DEFAULT_DEVICE_SETTINGS,

    updateDeviceSettings(patch) {
      setState(patch);
      const { updateDeviceSettings, ...settings } = getState();
      database.bufferSingleRecord(DEVICE_TABLES.settings, settings);
    },
  }));

  async function loadSettings() {
    store.setState((await database.readRecord(DEVICE_TABLES.settings)) ?? {});
  }

  return { store, loadSettings };
}
