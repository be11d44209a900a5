import { countParallelStatuses, setUpGuestServer } from '../support/guestServer';
import {
  listStoredDocuments,
  seedGuestDocuments,
  seedGuestSession,
  seedPoll,
} from '../support/guestSession';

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

test('a poll with 5,000 votes takes no more', async () => {
  await seedGuestDocuments(pollReference.collection('votes'), 5000);

  const response = await device.sendVote({ pollId });

  expect(response).toMatchObject({ status: 429, body: { reason: 'capacityReached' } });
});
