import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../../functions/shared/region';

/** Returns the Auth persistence that keeps the signed-in user in `storage` (AsyncStorage). */
export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}

/** Creates `services.firebase`, the clients that every other module in this directory takes. */
export function createFirebaseClients({ config, authPersistence, appName }) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
