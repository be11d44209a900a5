import firebaseConfig from '../firebase.json';

const { auth, firestore, functions, hosting } = firebaseConfig.emulators;

/** The "demo-" prefix makes the Firebase CLI and SDKs stay away from every real project. */
export const PROJECT_ID = 'demo-tutti';
export const LOOPBACK_HOST = '127.0.0.1';
export const PREVIEW_PORT = 8081;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  hosting: hosting.port,
};
export const HOSTING_ORIGIN = `http://${LOOPBACK_HOST}:${hosting.port}`;
