import { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { countParallelStatuses, setUpGuestServer } from '../support/guestServer';
import {
  closeSeededPoll,
  listStoredDocuments,
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
} from '../support/guestSession';
import { getPastTimestamp, stubAuthAccounts } from './bandFixture';

stubAuthAccounts();

const connectDevice = setUpGuestServer();
let guestSession;
let pollReference;
let pollId;
let device;

beforeAll(async () => {
  guestSession = await seedGuestSession();
});

beforeEach(async () => {
  pollReference = await seedPoll(guestSession);
  pollId = pollReference.id;
  device = connectDevice(guestSession);
});

test('a vote is counted in the shared state', async () => {
  await device.sendVote({ pollId, optionIndex: 1 });

  expect((await device.getSharedState()).body.poll).toEqual({
    id: pollId,
    question: 'Which encore?',
    isOpen: true,
    options: [
      { text: 'Two Left Shoes', voteCount: 0 },
      { text: 'Harbour Lights Out', voteCount: 1 },
    ],
  });
});

test('a second vote gets 429 and leaves the first in place', async () => {
  await device.sendVote({ pollId, optionIndex: 1 });

  const response = await device.sendVote({ pollId, optionIndex: 0 });

  expect(response).toMatchObject({ status: 429, body: { reason: 'alreadyVoted' } });
  expect((await device.getDeviceState()).body.vote).toEqual({ pollId, optionIndex: 1 });
});

test('parallel votes from one device store one', async () => {
  const statusCounts = await countParallelStatuses(5, () => device.sendVote({ pollId }));

  expect(statusCounts).toEqual({ 200: 1, 429: 4 });
  expect(await listStoredDocuments(pollReference, 'votes')).toHaveLength(1);
});

test('parallel votes from 30 devices are all stored', async () => {
  await countParallelStatuses(30, () => connectDevice(guestSession).sendVote({ pollId }));

  expect(await listStoredDocuments(pollReference, 'votes')).toHaveLength(30);
});

test('a device can vote again in the next poll', async () => {
  await device.sendVote({ pollId });
  const nextPollReference = await seedPoll(guestSession);

  expect((await device.sendVote({ pollId: nextPollReference.id })).status).toBe(200);
});

test.each([
  ['optionIndex', -1],
  ['optionIndex', 2],
  ['optionIndex', '0'],
  ['pollId', 'a/votes/b'],
])('the 400 response names %s when it is %j', async (field, value) => {
  const response = await device.sendVote({ pollId, [field]: value });

  expect(response).toMatchObject({ status: 400, body: { field } });
});

test.each([
  ['closed', () => pollReference.update({ open: false })],
  ['replaced', () => seedPoll(guestSession)],
])('a vote in a %s poll gets 409', async (_, endPoll) => {
  await endPoll();

  const response = await device.sendVote({ pollId });

  expect(response).toMatchObject({ status: 409, body: { reason: 'pollClosed' } });
});

test('a poll that closed without a vote is not in the shared state', async () => {
  await closeSeededPoll(guestSession, pollReference);

  expect((await device.getSharedState()).body.poll).toBeNull();
});

describe('a closed poll', () => {
  beforeEach(async () => {
    await seedGuestDocuments(pollReference.collection('votes'), 2, { optionIndex: 1 });
    await closeSeededPoll(guestSession, pollReference);
  });

  test('has its final result in the shared state', async () => {
    expect((await device.getSharedState()).body.poll).toMatchObject({
      isOpen: false,
      options: [{ voteCount: 0 }, { voteCount: 2 }],
    });
  });

  test('is replaced by the next poll', async () => {
    await seedPoll(guestSession, { question: 'Fast or slow?' });

    expect((await device.getSharedState()).body.poll.question).toBe('Fast or slow?');
  });

  test.each([
    [9, expect.objectContaining({ isOpen: false })],
    [10, null],
  ])('is visible for less than 10 minutes, checked after %i', async (ageMin, expectedPoll) => {
    // Firestore sets updateTime, so it cannot be seeded.
    const updateTimeSpy = jest
      .spyOn(QueryDocumentSnapshot.prototype, 'updateTime', 'get')
      .mockReturnValue(getPastTimestamp(ageMin, 'minutes'));

    const { body } = await device.getSharedState().finally(() => updateTimeSpy.mockRestore());

    expect(body.poll).toEqual(expectedPoll);
  });
});

describe('near the limit of a poll', () => {
  // Storing thousands of votes takes seconds, and slows every later recursive deletion.
  const STUBBED_VOTE_COUNT = 4990;
  let countSpy;

  beforeEach(async () => {
    const prototype = Object.getPrototypeOf(await pollReference.collection('votes').count().get());
    const getStoredData = prototype.data;
    countSpy = jest.spyOn(prototype, 'data').mockImplementation(function () {
      return { count: getStoredData.call(this).count + STUBBED_VOTE_COUNT };
    });
  });

  afterEach(() => countSpy.mockRestore());

  test.each([
    [4999, { status: 200 }],
    [5000, { status: 429, body: { reason: 'capacityReached' } }],
  ])('a vote after %i others gets %j', async (voteCount, expectedResponse) => {
    await seedGuestDocuments(pollReference.collection('votes'), voteCount - STUBBED_VOTE_COUNT);

    expect(await device.sendVote({ pollId })).toMatchObject(expectedResponse);
  });
});
