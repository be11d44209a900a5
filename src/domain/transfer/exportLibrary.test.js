import { unzipSync } from 'fflate';
import { buildSection, buildSong } from '../../../tests/support/builders';
import { exportLibrary } from './exportLibrary';
import { planImport } from './planImport';

test('an exported library imports as the same songs', async () => {
  const { id, ...song } = buildSong({
    title: 'İskele',
    sections: [buildSection({ id: 'section-1' })],
  });
  const { bytes } = await exportLibrary([song]);
  const zip = { name: 'Library.zip', size: bytes.length, readBytes: async () => bytes };
  expect(await planImport([zip], [])).toMatchObject([{ song }]);
});

test('songs with the same title get different file names', async () => {
  const { bytes } = await exportLibrary([
    buildSong({ title: 'Home' }),
    buildSong({ title: 'HOME' }),
  ]);
  expect(Object.keys(unzipSync(bytes))).toEqual(['Home.cho', 'HOME (2).cho']);
});

test('a song with invalid sections is reported as skipped', async () => {
  const invalidSong = { ...buildSong(), sections: '{' };
  const { skippedSongs } = await exportLibrary([invalidSong, buildSong()]);
  expect(skippedSongs).toEqual([invalidSong]);
});
