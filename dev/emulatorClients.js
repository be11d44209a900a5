import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDocFromServer } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients } from '../src/lib/firebase/clients';
import { withTimeout } from '../src/lib/firebase/timeout';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorConfig';

const UNSUBSCRIBE_TIMEOUT_MS = 500;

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

/**
 * Waits until the emulator has received the removal of this client's listeners, if it is reachable.
 * Otherwise it evaluates their queries at every later commit, even after the client has gone.
 */
export async function waitForUnsubscriptions({ firestore }) {
  // The rules deny this read, which is answered after the earlier messages of the same stream.
  const request = getDocFromServer(doc(firestore, 'unreadable/document'));
  await Promise.allSettled([withTimeout(request, UNSUBSCRIBE_TIMEOUT_MS)]);
}
