import { invokeCallable } from '../support/callables';
import {
  getOutcome,
  NEW_MEMBER_FIELDS,
  seedLiveBand,
  seedTestBand,
  stubAuthAccounts,
} from './bandFixture';

stubAuthAccounts();

const ADMIN_CALLABLES = [
  'renameBand',
  'replaceInviteCode',
  'promoteMember',
  'removeMember',
  'takeOverLiveSession',
  'setTipSettings',
  'setTipsEnabled',
  'recordTipResult',
];
const LEADER_CALLABLES = ['endLiveSession', 'setGuestWindow'];
const BAND_CALLABLES = [...ADMIN_CALLABLES, ...LEADER_CALLABLES, 'leaveBand', 'createLiveSession'];
const CALLABLES = [...BAND_CALLABLES, 'createBand', 'joinBand', 'deleteAccount', 'getServerTime'];

// Every call here is refused and changes nothing, so the tests share one band.
let band;
let outsider;

beforeAll(async () => {
  band = await seedLiveBand();
  outsider = (await seedTestBand({ memberCount: 1 })).admin;
});

/** Calls `name` with an input that is valid for every callable, apart from `overrides`. */
function getCallOutcome(name, user, overrides = {}) {
  const { bandId, sessionId, setlistId, inviteCode, leader } = band;
  const input = {
    ...NEW_MEMBER_FIELDS,
    bandId,
    sessionId,
    setlistId,
    inviteCode,
    userId: leader.userId,
    name: 'Renamed',
    isOpen: true,
    tipSettings: null,
    isEnabled: false,
    tipId: 'tip',
    status: 'paid',
  };
  return getOutcome(invokeCallable(name, { ...input, ...overrides }, user));
}

test.each(CALLABLES)('%s refuses a signed-out caller', async (name) => {
  expect(await getCallOutcome(name, null)).toBe('signedOut');
});

test.each(BAND_CALLABLES)("%s refuses another band's admin", async (name) => {
  expect(await getCallOutcome(name, outsider)).toBe('notMember');
});

test.each(ADMIN_CALLABLES)('%s refuses a plain member', async (name) => {
  expect(await getCallOutcome(name, band.member)).toBe('notAdmin');
});

test.each(LEADER_CALLABLES)('%s refuses a plain member who is not the leader', async (name) => {
  expect(await getCallOutcome(name, band.member)).toBe('notLeader');
});

test.each(BAND_CALLABLES)('%s refuses a bandId of several path segments', async (name) => {
  const bandId = `${band.bandId}/sessions/${band.sessionId}`;
  expect(await getCallOutcome(name, band.admin, { bandId })).toBe('invalidInput');
});

test.each([
  ['createBand', { name: ' ' }],
  ['createBand', { name: 'a'.repeat(61) }],
  ['createBand', { instrument: 'tuba' }],
  ['joinBand', { displayName: '' }],
  ['joinBand', { inviteCode: 'ABCDE' }],
  ['renameBand', { name: '' }],
  ['removeMember', { userId: '' }],
  ['leaveBand', { isBandDeletionConfirmed: 'false' }],
  ['createLiveSession', { setlistId: '..' }],
  ['setGuestWindow', { isOpen: 1 }],
])('%s refuses the input %j', async (name, overrides) => {
  expect(await getCallOutcome(name, band.admin, overrides)).toBe('invalidInput');
});

test.each([...LEADER_CALLABLES, 'takeOverLiveSession'])(
  '%s refuses an unknown sessionId',
  async (name) => {
    expect(await getCallOutcome(name, band.admin, { sessionId: 'unknown' })).toBe(
      'sessionNotFound',
    );
  },
);

test.each(['promoteMember', 'removeMember'])(
  '%s refuses a userId from another band',
  async (name) => {
    expect(await getCallOutcome(name, band.admin, { userId: outsider.userId })).toBe(
      'memberNotFound',
    );
  },
);
