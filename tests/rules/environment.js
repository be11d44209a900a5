import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorConfig';
// Points the Admin SDK at the emulators.
import '../../dev/seed/adminClients';
import { buildStoredDocuments } from './storedDocuments';

const USER_IDS = ['admin', 'leader', 'member', 'outsider'];
const DEADLINE_MARGIN_MS = 60_000;

/**
 * Registers hooks that reset the project `projectId` to `buildStoredDocuments()` before each test
 * and delete `createdPaths`, the documents that several tests create. Each test file passes its
 * own id. Returns `clients`, a Firestore client per user id and `signedOut`, and
 * `serverFirestore`, which bypasses the rules.
 */
export function setUpRulesEnvironment(projectId, { createdPaths = [] } = {}) {
  const clients = {};
  const serverFirestore = getFirestore(initializeApp({ projectId }, projectId));
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore, rules },
    });
    await environment.clearFirestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
    for (const userId of USER_IDS) {
      clients[userId] = environment.authenticatedContext(userId).firestore();
    }
  });

  beforeEach(async () => {
    const batch = serverFirestore.batch();
    createdPaths.forEach((path) => batch.delete(serverFirestore.doc(path)));
    for (const [path, data] of Object.entries(buildStoredDocuments())) {
      batch.set(serverFirestore.doc(path), data);
    }
    await batch.commit();
  });

  afterAll(() => Promise.all([environment.cleanup(), serverFirestore.terminate()]));

  return { clients, serverFirestore };
}

/** Returns the fields that a valid save of a song or setlist at version 1 sets. */
export function buildVersionedWrite(overrides = {}) {
  return {
    version: 2,
    updatedAt: serverTimestamp(),
    updatedBy: 'member',
    recentMutationIds: ['mutation'],
    ...overrides,
  };
}

/** Returns the fields that a valid write by the leader of a session at version 1 sets. */
export function buildLeaderWrite(overrides = {}) {
  return {
    version: 2,
    updatedAt: serverTimestamp(),
    lastMutationId: 'mutation',
    deadlineAt: new Date(Date.now() + DEADLINE_MARGIN_MS),
    ...overrides,
  };
}
