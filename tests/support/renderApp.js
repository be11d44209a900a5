import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { View } from 'react-native';
import { App } from '../../App';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { HOSTING_ORIGIN } from '../../dev/emulatorConfig';
import { createMemoryStorage } from './memoryStorage';

const firebaseApps = [];

// Deleting an app right after its test would drop its unsubscribe messages, and the emulator would
// then evaluate those queries at every later commit.
afterAll(() => Promise.all(firebaseApps.map(deleteApp)));

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

function createTestServices(overrides) {
  const firebase = createEmulatorClients({
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
  });
  firebaseApps.push(firebase.app);
  return {
    firebase,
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
