/**
 * Returns the non-empty groups `{ name, setlists }` in this order: "upcoming" (from the YYYY-MM-DD
 * day `today` on, soonest first), "undated", and "past" (latest first). Ties sort by name.
 */
export function groupSetlists(setlists, today, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });

  function createGroup(name, isMember, dateOrder) {
    const compareSetlists = (first, second) =>
      dateOrder * compare(first.date ?? '', second.date ?? '') || compare(first.name, second.name);
    return { name, setlists: setlists.filter(isMember).sort(compareSetlists) };
  }

  return [
    createGroup('upcoming', ({ date }) => date !== null && date >= today, 1),
    createGroup('undated', ({ date }) => date === null, 1),
    createGroup('past', ({ date }) => date !== null && date < today, -1),
  ].filter((group) => group.setlists.length > 0);
}
