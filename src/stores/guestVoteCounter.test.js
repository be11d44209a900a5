import { startVoteCounter } from './guestVoteCounter';

jest.useFakeTimers();

function startCounter() {
  const api = {
    subscribeToNewestVote: jest.fn(() => jest.fn()),
    fetchVoteCounts: jest.fn(async () => [1, 0]),
  };
  const onCounts = jest.fn();
  const stopCounter = startVoteCounter(api, { id: 'poll' }, { onCounts, onError: jest.fn() });
  const [, signalVote] = api.subscribeToNewestVote.mock.lastCall;
  return { ...api, onCounts, signalVote, stopCounter };
}

test('300 votes in 9 s take one fetch a second', async () => {
  const { fetchVoteCounts, signalVote } = startCounter();
  for (let voteIndex = 0; voteIndex < 300; voteIndex += 1) {
    signalVote();
    await jest.advanceTimersByTimeAsync(30);
  }
  await jest.runAllTimersAsync();
  expect(fetchVoteCounts).toHaveBeenCalledTimes(11);
});

test('a vote that commits after the newest one is counted', async () => {
  const { fetchVoteCounts, onCounts, signalVote } = startCounter();
  signalVote();
  fetchVoteCounts.mockResolvedValue([1, 1]);
  await jest.runAllTimersAsync();
  expect(onCounts).toHaveBeenLastCalledWith([1, 1]);
});

test('fetches are retried until one succeeds', async () => {
  const { fetchVoteCounts, onCounts, signalVote } = startCounter();
  fetchVoteCounts.mockRejectedValue(new Error('unavailable'));
  signalVote();
  await jest.advanceTimersByTimeAsync(5000);
  fetchVoteCounts.mockResolvedValue([2, 3]);
  await jest.runAllTimersAsync();
  expect(onCounts).toHaveBeenLastCalledWith([2, 3]);
});

test('a stopped counter drops the result of its running fetch', async () => {
  const { onCounts, signalVote, stopCounter } = startCounter();
  signalVote();
  stopCounter();
  await jest.runAllTimersAsync();
  expect(onCounts).not.toHaveBeenCalled();
});
