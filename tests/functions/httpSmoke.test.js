import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { seedUser } from '../../dev/seed/seedDocuments';
import { readDocument } from './bandFixture';

let clients;

beforeEach(() => {
  clients = createEmulatorClients({ authPersistence: inMemoryPersistence, appName: randomUUID() });
});

afterEach(() => deleteApp(clients.app));

async function signInNewUser() {
  const user = await seedUser();
  await signInWithEmailAndPassword(clients.auth, user.email, user.password);
  return user;
}

async function callOverHttp(name) {
  return (await httpsCallable(clients.functions, name)()).data;
}

test("getServerTime returns the server's clock", async () => {
  await signInNewUser();
  const calledAtMs = Date.now();
  const { serverTimeMs } = await callOverHttp('getServerTime');
  expect(serverTimeMs).toBeGreaterThanOrEqual(calledAtMs);
  expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
});

test("a refusal's code and reason reach the client SDK", async () => {
  await expect(callOverHttp('getServerTime')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
    details: { reason: 'signedOut' },
  });
});

test('deleteAccount accepts the ID token of a fresh sign-in', async () => {
  const { userId } = await signInNewUser();
  await callOverHttp('deleteAccount');
  expect(await readDocument(`users/${userId}`)).toBeNull();
});
