import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients } from '../src/lib/firebase/clients';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorConfig';

/** Creates `services.firebase` connected to the emulators at `host` and `ports`. */
export function createEmulatorClients({
  authPersistence,
  appName,
  host = LOOPBACK_HOST,
  ports = EMULATOR_PORTS,
}) {
  const config = { apiKey: 'emulator', projectId: PROJECT_ID };
  const clients = createFirebaseClients({ config, authPersistence, appName });
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(clients.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
