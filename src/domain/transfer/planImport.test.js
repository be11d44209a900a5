import { strToU8, zipSync } from 'fflate';
import { buildSong } from '../../../tests/support/builders';
import { planImport } from './planImport';
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT } from './unpackFiles';

const CHART_TEXT = '[G]Down the [D]road';
const ZIP_LOCAL_HEADER_BYTES = 30;
const ZIP_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ZIP_FLAGS_OFFSET = 8;

function buildFile(name, text = CHART_TEXT) {
  return { name, bytes: strToU8(text) };
}

function buildZip(names) {
  const files = Object.fromEntries(names.map((name) => [name, strToU8(CHART_TEXT)]));
  return { name: 'Songs.zip', bytes: Buffer.from(zipSync(files)) };
}

test.each([
  ['River_Road.CHO', CHART_TEXT, 'River Road'],
  ['01.txt', `{title: Home}\n${CHART_TEXT}`, 'Home'],
])('the file %s with the text %j gets the title %s', (name, text, title) => {
  expect(planImport([buildFile(name, text)], [])).toMatchObject([{ song: { title } }]);
});

test('a song that the library has is a duplicate', () => {
  const existingSong = buildSong();
  expect(planImport([buildFile('river road.cho')], [existingSong])).toMatchObject([
    { status: 'duplicate', existingSong, earlierEntryId: null },
  ]);
});

test('a song that the batch has already is a duplicate', () => {
  expect(planImport([buildFile('Home.cho'), buildFile('HOME.txt')], [])).toMatchObject([
    { id: 'entry-1', status: 'new' },
    { status: 'duplicate', existingSong: null, earlierEntryId: 'entry-1' },
  ]);
});

test('{new_song} separates the songs of one file', () => {
  const file = buildFile('Book.cho', '{t: One}\n[G]La\n{new_song}\n{t: Two}\n[D]La');
  expect(planImport([file], []).map(({ song }) => song.title)).toEqual(['One', 'Two']);
});

test.each([
  ['unsupportedType', buildFile('Song.pdf')],
  ['empty', buildFile('Song.txt', '\n')],
  ['tooLong', buildFile('Song.txt', 'a'.repeat(100_001))],
  ['notUtf8', { name: 'Song.txt', bytes: Buffer.from('Köprü', 'latin1') }],
  ['notText', { name: 'Song.txt', bytes: Buffer.from('Road', 'utf16le') }],
  ['notText', buildFile('Song.txt', '{\\rtf1\\ansi Road}')],
  ['garbled', buildFile('Song.txt', 'KÃ¶prÃ¼')],
  ['garbled', buildFile('Song.txt', 'K\ufffdpr\ufffd')],
  ['garbledName', buildFile('K\x94pr\x81.txt')],
  ['damagedZip', buildFile('Songs.zip')],
])('a file that is unreadable with reason %s does not stop the next', (reason, file) => {
  expect(planImport([file, buildFile('Home.cho')], [])).toMatchObject([
    { status: 'unreadable', reason },
    { status: 'new' },
  ]);
});

describe('a zip', () => {
  test('gives no entry for directories and system files', () => {
    const zip = buildZip(['Set/', 'Set/Home.cho', 'Set/.DS_Store', '__MACOSX/Set/._Home.cho']);
    expect(planImport([zip], [])).toMatchObject([{ fileName: 'Home.cho', status: 'new' }]);
  });

  test.each(['Şarkı', 'Şehir'.normalize('NFD')])('keeps the unmarked UTF-8 name %s', (title) => {
    const zip = buildZip([`${title}.cho`]);
    zip.bytes.writeUInt16LE(0, zip.bytes.indexOf(ZIP_DIRECTORY_SIGNATURE) + ZIP_FLAGS_OFFSET);
    expect(planImport([zip], [])[0].song.title).toBe(title.normalize('NFC'));
  });

  test('with a damaged entry still gives the others', () => {
    const zip = buildZip(['One.cho', 'Two.cho']);
    zip.bytes[ZIP_LOCAL_HEADER_BYTES + 'One.cho'.length] = 0xff;
    expect(planImport([zip], [])).toMatchObject([{ reason: 'damagedZip' }, { status: 'new' }]);
  });

  test('counts towards the size limit by its unpacked size', () => {
    const zip = { name: 'Songs.zip', bytes: zipSync({ 'One.cho': new Uint8Array(10_001) }) };
    const file = { name: 'Two.cho', bytes: new Uint8Array(MAX_IMPORT_BYTES - 10_000) };
    expect(() => planImport([zip, file], [])).toThrow(
      expect.objectContaining({ reason: 'importTooLarge' }),
    );
  });

  test('with more files than the limit is refused', () => {
    const names = Array.from({ length: MAX_IMPORT_FILE_COUNT + 1 }, (_, index) => `${index}.cho`);
    expect(() => planImport([buildZip(names)], [])).toThrow(
      expect.objectContaining({ reason: 'tooManyFiles' }),
    );
  });
});
