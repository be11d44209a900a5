import { createGuestActions } from './guestActions';

jest.mock('../lib/firebase/guests', () => ({
  writeRequestState: (write, requestId) => write.requestIds.push(requestId),
}));

/** Dismisses `requestCount` requests and returns the `{ requestIds, sessionPatch }` of each write. */
async function recordDismissal(requestCount) {
  const writes = [];
  async function writeLiveSession(createPatch) {
    const requestIds = [];
    writes.push({ requestIds, sessionPatch: createPatch({ requestIds }) });
  }
  const stores = {
    band: { getState: () => ({}) },
    live: { getState: () => ({ writeLiveSession }) },
  };
  const requestIds = Array.from({ length: requestCount }, (_, index) => `request${index}`);
  await createGuestActions(stores).setRequestState(requestIds, 'dismissed');
  return writes;
}

test('a request changes in a write to the session, which has a deadline', async () => {
  expect(await recordDismissal(1)).toEqual([{ requestIds: ['request0'], sessionPatch: {} }]);
});

test('600 requests change in three writes', async () => {
  const writes = await recordDismissal(600);
  expect(writes.map(({ requestIds }) => requestIds.length)).toEqual([250, 250, 100]);
});
