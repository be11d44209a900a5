import { strToU8, zipSync } from 'fflate';
import { buildSong } from '../../../tests/support/builders';
import { planImport } from './planImport';

const CHART_TEXT = '[G]Down the [D]road';
const ZIP_LOCAL_HEADER_BYTES = 30;
const ZIP_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ZIP_FLAGS_OFFSET = 8;

function buildFile(name, content = CHART_TEXT) {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes, readBytes: async () => bytes };
}

function buildZip(names) {
  const files = Object.fromEntries(names.map((name) => [name, strToU8(CHART_TEXT)]));
  return buildFile('Songs.zip', zipSync(files));
}

function listFileNames(fileCount) {
  return Array.from({ length: fileCount }, (_, index) => `${index}.cho`);
}

async function listTitles(fileStems, existingSongs = []) {
  const files = fileStems.map((fileStem) => buildFile(`${fileStem}.txt`));
  return (await planImport(files, existingSongs)).map(({ song }) => song.title);
}

test.each([
  ['River_Road.CHO', CHART_TEXT, 'River Road'],
  ['River Road.cho.txt', CHART_TEXT, 'River Road'],
  ['01.txt', `{title: Home}\n${CHART_TEXT}`, 'Home'],
])('the file %s with the text %j gets the title %s', async (name, text, title) => {
  expect(await planImport([buildFile(name, text)], [])).toMatchObject([{ song: { title } }]);
});

test('a song that the library has is a duplicate', async () => {
  const existingSong = buildSong();
  expect(await planImport([buildFile('river road.cho')], [existingSong])).toMatchObject([
    { status: 'duplicate', existingSong, earlierEntryId: null },
  ]);
});

test('a song that the batch has already is a duplicate', async () => {
  expect(await planImport([buildFile('Home.cho'), buildFile('HOME.txt')], [])).toMatchObject([
    { id: 'entry-1', status: 'new' },
    { status: 'duplicate', existingSong: null, earlierEntryId: 'entry-1' },
  ]);
});

test('{new_song} separates the songs of one file', async () => {
  const file = buildFile('Book.cho', '{t: One}\n[G]La\n{new_song}\n{t: Two}\n[D]La');
  expect((await planImport([file], [])).map(({ song }) => song.title)).toEqual(['One', 'Two']);
});

test.each([
  ['unsupportedType', buildFile('Song.pdf')],
  ['empty', buildFile('Song.txt', '\n')],
  ['tooLong', buildFile('Song.txt', 'a'.repeat(100_001))],
  ['notUtf8', buildFile('Song.txt', Buffer.from('Köprü', 'latin1'))],
  ['notText', buildFile('Song.txt', Buffer.from('Road', 'utf16le'))],
  ['notText', buildFile('Song.txt', '{\\rtf1\\ansi Road}')],
  ['garbled', buildFile('Song.txt', 'KÃ¶prÃ¼')],
  ['garbled', buildFile('Song.txt', 'K\ufffdpr\ufffd')],
  ['garbledName', buildFile('K\x94pr\x81.txt')],
  ['damagedZip', buildFile('Songs.zip')],
  ['empty', buildZip([])],
  ['readFailed', { name: 'Song.txt', size: 1, readBytes: () => Promise.reject(new Error('EIO')) }],
  ['readFailed', { name: 'Songs.zip', size: 1, readBytes: () => Promise.reject(new Error('EIO')) }],
])('a file that is unreadable with reason %s does not stop the next', async (reason, file) => {
  expect(await planImport([file, buildFile('Home.cho')], [])).toMatchObject([
    { status: 'unreadable', reason },
    { status: 'new' },
  ]);
});

describe('names of the form "A - B"', () => {
  test('are title and artist when nothing shows their order', async () => {
    expect(await listTitles(['Home - Owls', 'Pier - Gutters'])).toEqual(['Home', 'Pier']);
  });

  test('have the artist on the side that recurs', async () => {
    const titles = await listTitles(['Owls - Home', 'Pier - Owls', 'Van - Owls']);
    expect(titles).toEqual(['Home', 'Pier', 'Van']);
  });

  test('keep the title that two versions share', async () => {
    const titles = await listTitles([
      'Rain - Owls',
      'Rain - Tides',
      'Pier - Gutters',
      'Van - Larks',
    ]);
    expect(titles).toEqual(['Rain', 'Rain', 'Pier', 'Van']);
  });

  test('have the artist on the side that the library knows', async () => {
    expect(await listTitles(['Owls - Home'], [buildSong({ artist: 'Owls' })])).toEqual(['Home']);
  });

  test('follow the order of the other names in the import', async () => {
    const titles = await listTitles(['Owls - Home', 'Owls - Pier', 'Gutters - Rain']);
    expect(titles).toEqual(['Home', 'Pier', 'Rain']);
  });
});

test('onProgress counts the files of a zip and then its songs', async () => {
  const onProgress = jest.fn();
  await planImport([buildZip(listFileNames(30))], [], onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([
    { step: 'reading', doneCount: 0, totalCount: 30 },
    { step: 'reading', doneCount: 25, totalCount: 30 },
    { step: 'converting', doneCount: 0, totalCount: 30 },
    { step: 'converting', doneCount: 25, totalCount: 30 },
  ]);
});

test('a large import yields to the event loop', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await planImport([buildZip(listFileNames(30))], []);
  expect(onTimeout).toHaveBeenCalled();
});

describe('a zip', () => {
  test('gives every song when it takes several passes to inflate', async () => {
    const entries = await planImport([buildZip(listFileNames(401))], []);
    expect(entries.filter(({ status }) => status === 'new')).toHaveLength(401);
  });

  test('gives no entry for directories and system files', async () => {
    const zip = buildZip(['Set/', 'Set/Home.cho', 'Set/.DS_Store', '__MACOSX/Set/._Home.cho']);
    expect(await planImport([zip], [])).toMatchObject([{ fileName: 'Home.cho', status: 'new' }]);
  });

  test.each(['Şarkı', 'Şehir'.normalize('NFD')])(
    'keeps the unmarked UTF-8 name %s',
    async (title) => {
      const zip = buildZip([`${title}.cho`]);
      zip.bytes.writeUInt16LE(0, zip.bytes.indexOf(ZIP_DIRECTORY_SIGNATURE) + ZIP_FLAGS_OFFSET);
      expect((await planImport([zip], []))[0].song.title).toBe(title.normalize('NFC'));
    },
  );

  test('with a damaged entry still gives the others', async () => {
    const zip = buildZip(['One.cho', 'Two.cho']);
    zip.bytes[ZIP_LOCAL_HEADER_BYTES + 'One.cho'.length] = 0xff;
    expect(await planImport([zip], [])).toMatchObject([
      { reason: 'damagedZip' },
      { status: 'new' },
    ]);
  });

  test('counts towards the size limit by its unpacked size', async () => {
    const zip = buildFile('Songs.zip', zipSync({ 'One.cho': new Uint8Array(10_001) }));
    const file = buildFile('Two.cho', new Uint8Array(49_990_000));
    await expect(planImport([zip, file], [])).rejects.toMatchObject({ reason: 'importTooLarge' });
  });

  test('with more files than the limit is refused', async () => {
    await expect(planImport([buildZip(listFileNames(5_001))], [])).rejects.toMatchObject({
      reason: 'tooManyFiles',
    });
  });
});
