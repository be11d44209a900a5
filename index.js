import { registerRootComponent } from 'expo';
import { App } from './App';
import { readBuildSettings } from './src/lib/buildSettings';
import { deviceServices } from './src/lib/device/deviceServices';
import { keyEvents } from './src/lib/device/keyEvents';
import { createAuthPersistence, createFirebaseClients } from './src/lib/firebase/clients';

const { firebaseConfig, guestOrigin } = readBuildSettings();
const firebase = createFirebaseClients({
  config: firebaseConfig,
  authPersistence: createAuthPersistence(deviceServices.storage),
});
const services = { ...deviceServices, keyEvents, firebase, guestOrigin };

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
