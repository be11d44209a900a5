import { findDepartureBlocker, getInitials, sortMembers } from './members';

function buildMembers(rolesByUserId) {
  return Object.entries(rolesByUserId).map(([userId, role]) => ({
    userId,
    role,
    displayName: userId,
  }));
}

function listSortedNames(rolesByUserId, language) {
  return sortMembers(buildMembers(rolesByUserId), language).map((member) => member.displayName);
}

test('sortMembers puts admins before members', () => {
  expect(listSortedNames({ Bassist: 'member', Singer: 'admin' }, 'en')).toEqual([
    'Singer',
    'Bassist',
  ]);
});

test('sortMembers orders names by the alphabet of the language', () => {
  const rolesByUserId = { Davulcu: 'member', Çellist: 'member', Cümbüşçü: 'member' };
  expect(listSortedNames(rolesByUserId, 'tr')).toEqual(['Cümbüşçü', 'Çellist', 'Davulcu']);
});

test.each([
  ['a plain member', null, { self: 'member', other: 'admin' }],
  ['one of two admins', null, { self: 'admin', other: 'admin' }],
  ['the only admin', 'lastAdmin', { self: 'admin', other: 'member' }],
  ['the only member', 'lastMember', { self: 'admin' }],
  ['a member list that has not loaded', null, {}],
])('findDepartureBlocker for %s is %s', (_description, expectedBlocker, rolesByUserId) => {
  expect(findDepartureBlocker(buildMembers(rolesByUserId), 'self')).toBe(expectedBlocker);
});

test.each([
  ['Guitarist', 'G'],
  ['Lead Guitar Player', 'LG'],
  ['İkinci ses', 'İs'],
  ['🎸 Bassist (dep)', 'Bd'],
  ['', ''],
])('getInitials of "%s" is "%s"', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
