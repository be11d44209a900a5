import { randomUUID } from 'node:crypto';

/** @example buildLine('Down the road', { 0: 'G', 9: 'D' }) */
export function buildLine(text, chordsByOffset = {}, overrides = {}) {
  const chords = Object.entries(chordsByOffset).map(([offset, chord]) => ({
    offset: Number(offset),
    chord,
  }));
  return { text, chordOnly: false, chords, ...overrides };
}

export function buildSection(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'verse',
    label: 'Verse 1',
    repeat: 1,
    lines: [buildLine('Down along the river road we ride', { 0: 'G', 21: 'D/F#' })],
    ...overrides,
  };
}

/** Returns a song's id and content. `sections` is given as an array and stored as JSON. */
export function buildSong({ sections = [buildSection()], ...overrides } = {}) {
  return {
    id: randomUUID(),
    title: 'River Road',
    artist: 'Sample Band',
    key: 'G',
    bpm: 96,
    timeSig: '4/4',
    durationSec: 220,
    capo: 0,
    notes: null,
    sections: JSON.stringify(sections),
    ...overrides,
  };
}

export function buildSetItem(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'song',
    songId: null,
    title: null,
    note: null,
    breakMin: null,
    key: null,
    hasSegue: false,
    ...overrides,
  };
}

/** Returns a setlist's id and content. Without `items`, it has one set that holds `songs`. */
export function buildSetlist({ songs = [], ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: 'Friday at the Pier',
    date: '2027-01-15',
    venue: 'The Pier',
    notes: null,
    items: [buildSetItem({ kind: 'set' }), ...songs.map(({ id }) => buildSetItem({ songId: id }))],
    ...overrides,
  };
}
