import { parseSongName } from './songName';

test.each([
  'Tin Roof - The Gutters',
  'Tin Roof – The Gutters',
  '07 - Tin Roof - The Gutters',
  '"Tin Roof" by The Gutters',
  'Tin Roof Chords by The Gutters',
  'The Gutters - Tin Roof Akor',
  'The Gutters - “Tin Roof”',
])('%s gives the title and the artist', (name) => {
  expect(parseSongName(name)).toMatchObject({ title: 'Tin Roof', artist: 'The Gutters' });
});

test.each([
  'Merry-Go-Round',
  'Down by the Pier',
  '99 Lanterns',
  '9 - 5',
  'Put It On My Tab',
  'Three Chords',
  'Son Akor',
  'Tin Roof - Bass',
  'Tin Roof - Live at the Depot',
  'Tin Roof - Acoustic',
  'Tin Roof - Part 2',
  'Tin Roof - Bbm',
  'İskele - Canlı',
  'Stop - Look - Listen',
])('%s is a whole title', (name) => {
  expect(parseSongName(name)).toEqual({ title: name });
});

test.each([{ title: 'Tin Roof' }, { artist: 'the gutters' }])(
  'knownFields %j identify the side of the title',
  (knownFields) => {
    expect(parseSongName('The Gutters - Tin Roof', knownFields)).toEqual({
      title: 'Tin Roof',
      artist: 'The Gutters',
    });
  },
);

test('a dash is part of the title when the known artist is neither side', () => {
  expect(parseSongName('North - South', { artist: 'Owls' })).toEqual({ title: 'North - South' });
});
