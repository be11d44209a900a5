import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { View } from 'react-native';
import { App } from '../../App';
import { createEmulatorClients, waitForUnsubscriptions } from '../../dev/emulatorClients';
import { HOSTING_ORIGIN } from '../../dev/emulatorConfig';
import { createMemoryStorage } from './memoryStorage';

/** Jest blocks its thread for seconds while it transforms a module that is loaded on first use. */
const LONG_TIMEOUTS = { liveDeadlineMs: 30_000, probeTimeoutMs: 30_000, requestTimeoutMs: 30_000 };

const firebaseClients = [];

// The emulators update the stores at any time, so those updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(async () => {
  await Promise.all(firebaseClients.map(waitForUnsubscriptions));
  await Promise.all(firebaseClients.map(({ app }) => deleteApp(app)));
});

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

function createTestServices(overrides) {
  const firebase = createEmulatorClients({
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
  });
  firebaseClients.push(firebase);
  return {
    firebase,
    timingOverrides: LONG_TIMEOUTS,
    guestOrigin: HOSTING_ORIGIN,
    appVersion: '1.0.0',
    storage: createMemoryStorage(),
    createId: randomUUID,
    getDeviceLocale: () => ({ languageCode: 'en', regionCode: 'GB' }),
    openUrl: createAsyncMock(),
    appState: { subscribeToForeground: () => jest.fn() },
    clipboard: { readText: createAsyncMock(''), writeText: createAsyncMock() },
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { acquireLock: createAsyncMock(), releaseLock: createAsyncMock() },
    keyEvents: { useKeyEventListener: jest.fn() },
    DateTimePicker: View,
    filePicker: { pickFiles: createAsyncMock([]) },
    printer: { showPrintPreview: createAsyncMock(), sharePdf: createAsyncMock() },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    ...overrides,
  };
}

/**
 * Mounts the whole app against the emulators with mock device services, and returns those
 * services. With `user`, a band member from `seedBand`, it resolves when the tabs are shown.
 */
export async function renderApp({ user, ...serviceOverrides } = {}) {
  const services = createTestServices(serviceOverrides);
  if (user) await signInWithEmailAndPassword(services.firebase.auth, user.email, user.password);
  render(<App services={services} />);
  if (user) await screen.findByLabelText(/^(Settings|Ayarlar)$/);
  return services;
}
