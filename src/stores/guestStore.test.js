import { createGuestApi } from '../lib/firebase/guests';
import { createGuestStore } from './guestStore';

jest.mock('../lib/firebase/guests', () => ({ createGuestApi: jest.fn() }));
jest.useFakeTimers();

function startStore() {
  const listeners = {};
  createGuestApi.mockReturnValue({
    subscribeToCollection(collectionName, onDocuments) {
      listeners[collectionName] = onDocuments;
      return jest.fn();
    },
  });
  const store = createGuestStore({}, { bandId: 'band', sessionId: 'session' });
  const releaseListeners = store.getState().retainListeners();
  return { store, releaseListeners, emitRequests: listeners.requests };
}

test('a single change is published without a delay', () => {
  const { store, emitRequests } = startStore();
  emitRequests(['first']);
  expect(store.getState().requests).toEqual(['first']);
});

test('a burst publishes only its first and last change', () => {
  const { store, emitRequests } = startStore();
  const publishedRequests = [];
  store.subscribe(({ requests }) => publishedRequests.push(requests));
  [['first'], ['second'], ['third']].forEach((requests) => emitRequests(requests));
  jest.runAllTimers();
  expect(publishedRequests).toEqual([['first'], ['third']]);
});

test('a released store drops its unpublished change', () => {
  const { store, releaseListeners, emitRequests } = startStore();
  emitRequests(['first']);
  emitRequests(['second']);
  releaseListeners();
  jest.runAllTimers();
  expect(store.getState().requests).toBeNull();
});
