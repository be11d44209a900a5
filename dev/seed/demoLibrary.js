import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import dayjs from 'dayjs';
import { setlistContentSchema } from '../../functions/shared/setlistSchema';
import { convertChart } from '../../src/domain/chart/convertChart';

const SONGS_DIRECTORY = path.join(__dirname, 'songs');
const FRIDAY = 5;
const SATURDAY = 6;

/** `weekday` is a day of next week. An item with `songTitle` is a song. */
const SETLISTS = [
  {
    name: 'Friday at the Pier',
    weekday: FRIDAY,
    venue: 'The Pier',
    notes: 'Load in at 18:00, soundcheck at 19:00. Music off by 23:30.',
    items: [
      { kind: 'set' },
      { songTitle: 'Harbour Lights Out', note: 'Start in the dark' },
      { songTitle: 'River Road', hasSegue: true },
      { songTitle: 'Amber Avenue' },
      { songTitle: 'Çınar Altında' },
      { songTitle: 'Last Train North', key: 'A', note: 'A semitone down tonight' },
      { kind: 'break', breakMin: 15 },
      { kind: 'set' },
      { songTitle: 'Slow Burn Summer' },
      { songTitle: 'İskele', hasSegue: true },
      { songTitle: 'Dokuz Basamak' },
      { songTitle: 'Two Left Shoes', note: 'Thank the bar staff' },
      { kind: 'set', title: 'Encore' },
      { songTitle: 'One More for the Van' },
    ],
  },
  {
    name: 'Garden Wedding',
    weekday: SATURDAY,
    venue: 'Orchard House',
    notes: 'Keep it quiet during dinner. Speeches are in the break.',
    items: [
      { kind: 'set', title: 'Dinner' },
      { songTitle: 'Five Past Midnight' },
      { songTitle: 'Eylül Bileti' },
      { songTitle: 'Borrowed Coat', key: 'F' },
      { songTitle: 'Ilık Rüzgâr' },
      { kind: 'break', breakMin: 30 },
      { kind: 'set', title: 'Dancing' },
      { songTitle: 'Kitchen Waltz', note: 'First dance: wait for the couple' },
      { songTitle: 'Amber Avenue', hasSegue: true },
      { songTitle: 'Şehir Uyanmadan' },
      { songTitle: 'Dokuz Basamak' },
      { songTitle: 'Two Left Shoes' },
    ],
  },
];

function readSong(fileName) {
  const chartText = readFileSync(path.join(SONGS_DIRECTORY, fileName), 'utf8');
  return { id: randomUUID(), ...convertChart(chartText).song };
}

function buildItem({ songTitle, ...fields }, songs) {
  const songId = songTitle ? songs.find(({ title }) => title === songTitle).id : null;
  return { id: randomUUID(), kind: 'song', songId, ...fields };
}

function buildSetlist({ weekday, items, ...fields }, songs) {
  const content = setlistContentSchema.parse({
    ...fields,
    date: dayjs().add(1, 'week').day(weekday).format('YYYY-MM-DD'),
    items: items.map((item) => buildItem(item, songs)),
  });
  return { id: randomUUID(), ...content };
}

/** Returns the `{ songs, setlists }` of the development band, with new ids. */
export function buildDemoLibrary() {
  const fileNames = readdirSync(SONGS_DIRECTORY).filter((fileName) => fileName.endsWith('.cho'));
  const songs = fileNames.map(readSong);
  return { songs, setlists: SETLISTS.map((setlist) => buildSetlist(setlist, songs)) };
}
