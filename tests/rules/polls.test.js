import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { buildLeaderWrite, setUpRulesEnvironment } from './environment';
import { POLL_PATH, SESSION_PATH } from './storedDocuments';

const NEW_POLL_PATH = `${SESSION_PATH}/polls/newPoll`;

const { clients, serverFirestore } = setUpRulesEnvironment('demo-rules-polls', {
  createdPaths: [NEW_POLL_PATH],
});

function buildPoll(overrides = {}) {
  return {
    sessionId: 'session',
    question: 'Encore?',
    options: ['Yes', 'No'],
    open: true,
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

/** Merges `fieldsByPollPath` into their polls and sets activePollId, in one commit. */
function commitPolls(activePollId, fieldsByPollPath, client = clients.leader) {
  const batch = client.batch().update(client.doc(SESSION_PATH), buildLeaderWrite({ activePollId }));
  for (const [path, fields] of Object.entries(fieldsByPollPath)) {
    batch.set(client.doc(path), fields, { merge: true });
  }
  return batch.commit();
}

function createPoll(overrides, client) {
  return commitPolls('newPoll', { [NEW_POLL_PATH]: buildPoll(overrides) }, client);
}

describe('with no open poll', () => {
  test('the leader creates a poll', () => assertSucceeds(createPoll()));

  test('a poll accepts its longest question and options', () =>
    assertSucceeds(
      createPoll({ question: '🎸'.repeat(120), options: Array(4).fill('🎸'.repeat(200)) }),
    ));

  test.each(['admin', 'member'])('the %s cannot create a poll', (userId) =>
    assertFails(createPoll({}, clients[userId])),
  );

  test.each([
    ['another sessionId', { sessionId: 'otherSession' }],
    ['an empty question', { question: '' }],
    ['a question of 121 characters', { question: 'a'.repeat(121) }],
    ['1 option', { options: ['A'] }],
    ['5 options', { options: ['A', 'B', 'C', 'D', 'E'] }],
    ['an empty first option', { options: ['', 'B'] }],
    ['a numeric second option', { options: ['A', 2] }],
    ['a null third option', { options: ['A', 'B', null] }],
    ['a fourth option of 201 characters', { options: ['A', 'B', 'C', 'a'.repeat(201)] }],
    ['open set to false', { open: false }],
    ["the device's time as createdAt", { createdAt: new Date() }],
    ['an unknown field', { voteCounts: [9, 0] }],
  ])('a poll with %s is refused', (_, overrides) => assertFails(createPoll(overrides)));

  test('a poll cannot be created without setting activePollId', () =>
    assertFails(clients.leader.doc(NEW_POLL_PATH).set(buildPoll())));

  test('activePollId cannot name a missing poll', () => assertFails(commitPolls('newPoll', {})));

  test('activePollId cannot name a closed poll', () => assertFails(commitPolls('poll', {})));

  test('a closed poll cannot be reopened', () =>
    assertFails(commitPolls('poll', { [POLL_PATH]: { open: true } })));
});

describe('with an open poll', () => {
  const CLOSING_WRITE = { [POLL_PATH]: { open: false } };

  beforeEach(async () => {
    await serverFirestore.doc(POLL_PATH).update({ open: true });
    await serverFirestore.doc(SESSION_PATH).update({ activePollId: 'poll' });
  });

  test('the leader closes it', () => assertSucceeds(commitPolls(null, CLOSING_WRITE)));

  test('the leader closes it and creates the next one in one commit', () =>
    assertSucceeds(commitPolls('newPoll', { ...CLOSING_WRITE, [NEW_POLL_PATH]: buildPoll() })));

  test.each(['admin', 'member'])('the %s cannot close it', (userId) =>
    assertFails(commitPolls(null, CLOSING_WRITE, clients[userId])),
  );

  test('a second poll cannot be created', () => assertFails(createPoll()));

  test('it cannot be closed without clearing activePollId', () =>
    assertFails(commitPolls('poll', CLOSING_WRITE)));

  test('activePollId cannot be cleared without closing it', () =>
    assertFails(commitPolls(null, {})));

  test('its options cannot change', () =>
    assertFails(commitPolls(null, { [POLL_PATH]: { open: false, options: ['No', 'Yes'] } })));
});
