import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { deviceServices } from '../src/lib/device/deviceServices';
import { createAuthPersistence } from '../src/lib/firebase/clients';
import { createEmulatorClients } from './emulatorClients';
import { EMULATOR_PORTS } from './emulatorConfig';

// The emulators run on the computer that served this bundle.
const host = new URL(`http://${Constants.expoConfig.hostUri}`).hostname;

/** Expo Go lacks the native module for page pedals. */
const keyEventsStub = { useKeyEventListener() {} };

export const isSwitcherVisible = true;

export const services = {
  ...deviceServices,
  keyEvents: isRunningInExpoGo() ? keyEventsStub : require('../src/lib/device/keyEvents').keyEvents,
  firebase: createEmulatorClients({
    host,
    authPersistence: createAuthPersistence(deviceServices.storage),
  }),
  guestOrigin: `http://${host}:${EMULATOR_PORTS.hosting}`,
};
