import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler } from 'react-native';
import { deviceServices } from '../../src/lib/device/deviceServices';
import { keyEvents } from '../../src/lib/device/keyEvents';
import { createEmulatorClients } from '../emulatorClients';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulatorConfig';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker, browserPrinter, browserSharing } from './browserFiles';
import { createBrowserStorage } from './browserStorage';

// Query parameters of the preview:
//   device=NAME   a separate sign-in and storage, so that two tabs act as two phones
//   switcher=off  hides the test-login switcher
//   ports=JSON    replaces emulator ports, to route traffic through a fault proxy
const queryParameters = new URLSearchParams(window.location.search);
const deviceName = `tutti-${queryParameters.get('device') ?? 'default'}`;
const ports = { ...EMULATOR_PORTS, ...JSON.parse(queryParameters.get('ports')) };
const host = window.location.hostname === 'localhost' ? LOOPBACK_HOST : window.location.hostname;

// react-native-web logs an error for each subscription to Android's Back.
BackHandler.addEventListener = () => ({ remove() {} });

export const isSwitcherVisible = queryParameters.get('switcher') !== 'off';

export const services = {
  ...deviceServices,
  keyEvents,
  firebase: createEmulatorClients({
    host,
    ports,
    appName: deviceName,
    authPersistence: browserLocalPersistence,
  }),
  guestOrigin: `http://${host}:${ports.hosting}`,
  storage: createBrowserStorage(deviceName),
  DateTimePicker: BrowserDatePicker,
  filePicker: browserFilePicker,
  printer: browserPrinter,
  sharing: browserSharing,
  haptics: { playLightImpact() {} },
  keepAwake: { async acquireLock() {}, async releaseLock() {} },
};
