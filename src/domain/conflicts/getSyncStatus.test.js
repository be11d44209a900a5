import { getSyncStatus } from './getSyncStatus';

const IDLE_STATE = {
  isOnline: true,
  hasStorageError: false,
  issueCount: 0,
  queuedCount: 0,
  peakCount: 0,
  isDelayed: false,
};

test.each([
  ['an idle device', null, {}],
  ['an ordinary online save', null, { queuedCount: 1, peakCount: 1 }],
  ['a delayed save', 'sending', { queuedCount: 1, peakCount: 1, isDelayed: true }],
  ['the last change of a large import', 'progress', { queuedCount: 1, peakCount: 400 }],
  ['a sent import', null, { peakCount: 400, isDelayed: true }],
  ['an offline import', 'offline', { isOnline: false, queuedCount: 400, peakCount: 400 }],
  ['a conflict', 'issues', { issueCount: 1 }],
  ['a full disk, also offline', 'storageError', { hasStorageError: true, isOnline: false }],
])('the status of %s is %s', (_, expectedStatus, state) => {
  expect(getSyncStatus({ ...IDLE_STATE, ...state })).toBe(expectedStatus);
});
