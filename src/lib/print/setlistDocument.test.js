import { buildSetItem, buildSetlist, buildSong } from '../../../tests/support/builders';
import { resolveSetlist } from '../../domain/setlist/resolveSetlist';
import { createI18n } from '../i18n';
import { paginateSet } from './floorCopyPages';
import { getPrintableSize } from './printDocument';
import { createSetlistDocument } from './setlistDocument';
import { formatSetlistText } from './setlistText';

const MARKUP_TEXT = '<b>Rock & "Roll"</b>';

/** Every item made by `buildSongItem` plays the one song that `songFields` describes. */
function buildOptions({ songFields, role = 'keys', regionCode = 'GB', ...setlistFields }) {
  const setlist = buildSetlist({ date: '2021-01-15', items: [buildSongItem()], ...setlistFields });
  const runningOrder = resolveSetlist(setlist.items, { song: buildSong(songFields) });
  const { t } = createI18n('en');
  return { setlist, runningOrder, language: 'en', regionCode, role, songPreferencesById: {}, t };
}

function buildSongItem(fields) {
  return buildSetItem({ songId: 'song', ...fields });
}

function paginateSongs(songCount, regionCode, songFields) {
  const items = Array.from({ length: songCount }, () => buildSongItem());
  const [set] = buildOptions({ items, songFields }).runningOrder.sets;
  return paginateSet(set, getPrintableSize(regionCode));
}

test('the shared text lists sets, keys, segues, notes and breaks', () => {
  const items = [
    buildSongItem({ hasSegue: true }),
    buildSongItem({ key: 'A', note: 'Guitar starts\nDrums join' }),
    buildSetItem({ kind: 'break', breakMin: 15 }),
    buildSetItem({ kind: 'set', title: 'Encore', note: 'If they ask' }),
    buildSongItem(),
  ];
  expect(formatSetlistText(buildOptions({ items, notes: 'Load in at six' }))).toBe(
    `Friday at the Pier
Fri 15 Jan 2021 · The Pier
3 songs · 26 min

Load in at six

▸ Set 1 · 2 songs · 7 min
1. River Road (G) →
2. River Road (A)
    Guitar starts
    Drums join

Break · 15 min

▸ Encore · 1 song · 4 min
If they ask
1. River Road (G)`,
  );
});

test('the shared text keeps a title with markup as typed', () => {
  const text = formatSetlistText(buildOptions({ songFields: { title: MARKUP_TEXT } }));
  expect(text).toContain('1. <b>Rock & "Roll"</b> (G)');
});

test.each(['overview', 'floorCopy', 'chartPack'])('the %s escapes every typed text', (layout) => {
  const options = buildOptions({
    name: MARKUP_TEXT,
    venue: MARKUP_TEXT,
    notes: MARKUP_TEXT,
    songFields: { title: MARKUP_TEXT },
    items: [
      buildSetItem({ kind: 'set', title: MARKUP_TEXT, note: MARKUP_TEXT }),
      buildSongItem({ note: MARKUP_TEXT }),
    ],
  });
  const { html } = createSetlistDocument(layout, options);
  expect(html).toContain('&lt;b&gt;Rock &amp; &quot;Roll&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test.each([
  ['TR', 595, 842],
  ['US', 612, 792],
  [null, 595, 842],
])('regionCode %s prints on %i by %i pt paper', (regionCode, width, height) => {
  expect(createSetlistDocument('overview', buildOptions({ regionCode }))).toMatchObject({
    width,
    height,
  });
});

test('the body is as wide as the printable area, so that iOS scales it like Android', () => {
  expect(createSetlistDocument('overview', buildOptions({})).html).toContain(
    'body { width: 515pt;',
  );
});

test('the overview explains an estimated length', () => {
  const options = buildOptions({ songFields: { durationSec: null } });
  expect(createSetlistDocument('overview', options).html).toContain(
    '1 song has no length and counts as 4 min.',
  );
});

test('the chart pack transposes a chart to the key of its item', () => {
  const options = buildOptions({ items: [buildSongItem({ key: 'A' })] });
  expect(createSetlistDocument('chartPack', options).html).toContain('>E/G#<');
});

test('the chart pack for drums has no chords', () => {
  expect(createSetlistDocument('chartPack', buildOptions({ role: 'drums' })).html).not.toContain(
    'D/F#',
  );
});

test('the chart pack reports a chart that cannot be parsed', () => {
  const options = buildOptions({ songFields: { sections: [{ type: 'unknown' }] } });
  expect(createSetlistDocument('chartPack', options).html).toContain('chart could not be read');
});

test.each([
  [20, 'GB', [20]],
  [21, 'GB', [11, 10]],
  [19, 'US', [19]],
  [20, 'US', [10, 10]],
  [45, 'GB', [15, 15, 15]],
])(
  'a floor copy of %i songs in %s has pages of %j songs',
  (songCount, regionCode, expectedCounts) => {
    const { pages } = paginateSongs(songCount, regionCode);
    expect(pages.map((page) => page.songEntries.length)).toEqual(expectedCounts);
  },
);

test.each([
  [5, 'River Road', 44],
  [5, 'One More for the Van', 32],
  [20, 'River Road', 24],
])('a floor copy of %i songs titled "%s" uses %i pt', (songCount, title, expectedSizePt) => {
  expect(paginateSongs(songCount, 'GB', { title }).titleSizePt).toBe(expectedSizePt);
});
