import { createFileName } from './fileName';

test.each([
  ['Çınar Altında', 'Çınar Altında.cho'],
  ['Stop/Start: 100% Live?', 'Stop Start 100 Live.cho'],
  ['../../notes', 'notes.cho'],
  ['???', 'Tutti.cho'],
  ['Aux', 'Aux_.cho'],
  ['🎸'.repeat(100), `${'🎸'.repeat(60)}.cho`],
])('createFileName makes "%s" safe', (title, expected) => {
  expect(createFileName(title, 'cho')).toBe(expected);
});
