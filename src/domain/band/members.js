/** Returns a copy of `members` with the admins first, then by name in `language`. */
export function sortMembers(members, language) {
  const { compare } = new Intl.Collator(language);
  return [...members].sort(
    (first, second) =>
      Number(second.role === 'admin') - Number(first.role === 'admin') ||
      compare(first.displayName, second.displayName),
  );
}

/** Returns the display name of the member `userId`, or undefined if `members` lacks them. */
export function findMemberName(members, userId) {
  return members.find((member) => member.userId === userId)?.displayName;
}

/**
 * Returns the reason for which the server would refuse to let `userId` simply leave: "lastMember"
 * (the band's deletion must be confirmed), "lastAdmin" (another admin is needed) or null.
 */
export function findDepartureBlocker(members, userId) {
  // An empty list has not loaded yet, and must never lead to the band's deletion.
  if (!members.some((member) => member.userId === userId)) return null;
  const otherMembers = members.filter((member) => member.userId !== userId);
  if (otherMembers.length === 0) return 'lastMember';
  return otherMembers.some((member) => member.role === 'admin') ? null : 'lastAdmin';
}

/** @example getInitials('Lead Guitar Player') // 'LG' */
export function getInitials(displayName) {
  const words = displayName.normalize('NFC').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('');
}
