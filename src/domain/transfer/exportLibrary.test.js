import { unzipSync } from 'fflate';
import { buildSection, buildSong } from '../../../tests/support/builders';
import { exportLibrary } from './exportLibrary';
import { planImport } from './planImport';

test('an exported library imports as the same songs', () => {
  const { id, ...song } = buildSong({
    title: 'İskele',
    sections: [buildSection({ id: 'section-1' })],
  });
  const { bytes } = exportLibrary([song]);
  expect(planImport([{ name: 'Library.zip', bytes }], [])).toMatchObject([{ song }]);
});

test('songs with the same title get different file names', () => {
  const { bytes } = exportLibrary([buildSong({ title: 'Home' }), buildSong({ title: 'HOME' })]);
  expect(Object.keys(unzipSync(bytes))).toEqual(['Home.cho', 'HOME (2).cho']);
});

test('a song with invalid sections is reported as skipped', () => {
  const invalidSong = { ...buildSong(), sections: '{' };
  expect(exportLibrary([invalidSong, buildSong()]).skippedSongs).toEqual([invalidSong]);
});
