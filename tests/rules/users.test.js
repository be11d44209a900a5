import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { setUpRulesEnvironment } from './environment';
import { PREFERENCE_PATH, PROFILE_PATH } from './storedDocuments';

const { clients } = setUpRulesEnvironment('demo-rules-users');

function mergeFields(client, path, fields) {
  return client.doc(path).set({ updatedAt: serverTimestamp(), ...fields }, { merge: true });
}

describe.each([PROFILE_PATH, PREFERENCE_PATH])('%s', (path) => {
  test('its owner reads it', () => assertSucceeds(clients.member.doc(path).get()));

  test.each(['admin', 'signedOut'])('the %s client cannot read it', (clientName) =>
    assertFails(clients[clientName].doc(path).get()),
  );

  test.each(['admin', 'signedOut'])('the %s client cannot write it', (clientName) =>
    assertFails(mergeFields(clients[clientName], path, { spelling: 'flats' })),
  );
});

describe('a profile', () => {
  test('is created from a single field', () =>
    assertSucceeds(
      mergeFields(clients.outsider, 'users/outsider', { authId: 'outsider', language: null }),
    ));

  test('accepts every field', () =>
    assertSucceeds(
      mergeFields(clients.member, PROFILE_PATH, {
        displayName: '🎸'.repeat(40),
        language: 'tr',
        defaultRole: 'drums',
        spelling: 'flats',
        theme: 'light',
      }),
    ));

  test.each([
    ["another user's authId", { authId: 'admin' }],
    ['an empty displayName', { displayName: '' }],
    ['a displayName of 41 characters', { displayName: 'a'.repeat(41) }],
    ['an unknown language', { language: 'de' }],
    ['an unknown defaultRole', { defaultRole: 'admin' }],
    ['an unknown spelling', { spelling: 'naturals' }],
    ['an unknown theme', { theme: 'sepia' }],
    ["the device's time as updatedAt", { updatedAt: new Date() }],
    ['an unknown field', { role: 'admin' }],
  ])('refuses %s', (_, fields) => assertFails(mergeFields(clients.member, PROFILE_PATH, fields)));

  test('cannot be deleted by its owner', () =>
    assertFails(clients.member.doc(PROFILE_PATH).delete()));
});

describe('a song preference', () => {
  test('is created from a single field', () =>
    assertSucceeds(mergeFields(clients.member, `${PREFERENCE_PATH}Copy`, { capo: 0 })));

  test('accepts every field at its limit', () =>
    assertSucceeds(
      mergeFields(clients.member, PREFERENCE_PATH, {
        transpose: -11,
        transposeBaseKey: 'Bbm',
        capo: 11,
        spelling: 'sharps',
        privateNote: '🎸'.repeat(10_000),
      }),
    ));

  test('accepts null in its optional fields', () =>
    assertSucceeds(
      mergeFields(clients.member, PREFERENCE_PATH, {
        transposeBaseKey: null,
        capo: null,
        spelling: null,
        privateNote: null,
      }),
    ));

  test.each([
    ['transpose -12', { transpose: -12 }],
    ['transpose 12', { transpose: 12 }],
    ['an unknown transposeBaseKey', { transposeBaseKey: 'H' }],
    ['capo 12', { capo: 12 }],
    ['an unknown spelling', { spelling: 'auto' }],
    ['a privateNote of 10,001 characters', { privateNote: 'a'.repeat(10_001) }],
    ["the device's time as updatedAt", { updatedAt: new Date() }],
    ['an unknown field', { rating: 5 }],
  ])('refuses %s', (_, fields) =>
    assertFails(mergeFields(clients.member, PREFERENCE_PATH, fields)),
  );

  test('is deleted by its owner', () =>
    assertSucceeds(clients.member.doc(PREFERENCE_PATH).delete()));

  test('cannot be deleted by another user', () =>
    assertFails(clients.admin.doc(PREFERENCE_PATH).delete()));
});
