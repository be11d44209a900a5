import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import { openNewSong, openSeededSong } from '../../../tests/support/editorScreen';
import { pressLabel, pressRadio, pressText } from '../../../tests/support/screenDriver';
import { THEMES } from '../../constants/theme';

/** A little more than the width of "Down " at the presets' font scale of 2. */
const DRAG_DISTANCE = 120;

function dragChordRight(label, finalState = State.END) {
  const destination = { absoluteX: 100 + DRAG_DISTANCE, absoluteY: 300 };
  return act(async () =>
    fireGestureHandler(getByGestureTestId(label), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 300 },
      { state: State.ACTIVE, ...destination },
      { state: finalState, ...destination },
    ]),
  );
}

test('dragging a chord moves it to the word under the caret', async () => {
  await openSeededSong();
  await dragChordRight('G on “Down”');
  expect(screen.getByLabelText('G on “along”')).toBeOnTheScreen();
});

test('a cancelled drag leaves the chord where it was', async () => {
  await openSeededSong();
  await dragChordRight('G on “Down”', State.CANCELLED);
  expect(screen.getByLabelText('G on “Down”')).toBeOnTheScreen();
});

test('a chord is built from its root, accidental, quality and bass', async () => {
  await openSeededSong();
  await pressLabel('river');
  await pressRadio('B');
  await pressLabel('Flat');
  await pressRadio('m7');
  await pressRadio('/ bass');
  await pressRadio('F');
  await pressLabel('Place Bbm7/F');
  expect(screen.getByLabelText('Bbm7/F on “river”')).toBeOnTheScreen();
});

test('Move right in the picker moves a chord by one character', async () => {
  const sections = [buildSection({ lines: [buildLine('a road', { 1: 'G' })] })];
  await openSeededSong({ song: buildSong({ sections }) });
  await pressLabel('G');
  await pressLabel('Move right');
  await pressLabel('Done');
  expect(screen.getByLabelText('G on “road”')).toBeOnTheScreen();
});

test('Undo brings back a removed chord', async () => {
  await openSeededSong();
  await pressLabel('G on “Down”');
  await pressLabel('Remove chord');
  expect(screen.queryByLabelText('G on “Down”')).toBeNull();
  await pressLabel('Undo');
  expect(screen.getByLabelText('G on “Down”')).toBeOnTheScreen();
});

test.each([
  ['Move the chords', 'A on “Down”'],
  ['Keep the chords', 'G on “Down”'],
])('changing the key to A with "%s" shows %s', async (answer, expectedLabel) => {
  await openSeededSong();
  fireEvent.press(screen.getByText('River Road'));
  await pressLabel('Key: G');
  await pressRadio('A');
  await pressLabel(answer);
  expect(screen.getByLabelText('Key: A')).toBeOnTheScreen();
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the time signature can be 9/8', async () => {
  await openNewSong();
  await pressLabel('Time signature: 4/4');
  await pressRadio('9/8');
  expect(screen.getByLabelText('Time signature: 9/8')).toBeOnTheScreen();
});

test('Add section goes on to its lyrics, whose words then take chords', async () => {
  await openNewSong();
  await pressLabel('Add section');
  await pressRadio('Chorus');
  await pressLabel('Repeat more');
  await pressLabel('Add');
  fireEvent.changeText(await screen.findByLabelText('Lyrics'), 'Carry me home');
  await pressLabel('Done');
  expect(await screen.findByText('Chorus ×2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'home' })).toBeOnTheScreen();
});

test('a line that is marked chord-only keeps its chords', async () => {
  await openSeededSong();
  await pressLabel(/^Line options/);
  await pressText('Make it chord-only');
  expect(await screen.findByLabelText('Line options: G D/F#')).toBeOnTheScreen();
});

test.each([
  ['Delete line', /^Line options/],
  ['Delete section', /^Section options/],
])('%s removes the words from the chart', async (menuItem, menuLabel) => {
  await openSeededSong();
  await pressLabel(menuLabel);
  await pressText(menuItem);
  expect(screen.queryByLabelText('Down')).toBeNull();
});

test('a denied clipboard opens the text field', async () => {
  await openNewSong({ clipboard: { readText: jest.fn().mockRejectedValue(new Error('denied')) } });
  await pressLabel('Paste');
  fireEvent.changeText(await screen.findByLabelText('Chords and lyrics'), '[G]Carry me home');
  await pressLabel('Use this chart');
  expect(await screen.findByLabelText('G on “Carry”')).toBeOnTheScreen();
});

test('the paste preview marks a chord that will not transpose', async () => {
  await openNewSong({ clipboard: { readText: async () => 'G   C   Hm7\nCarry me home' } });
  await pressLabel('Paste');
  expect(await screen.findByText('Hm7')).toHaveStyle({ color: THEMES.dark.colors.error });
});

test('a paste into a song without a chart takes the pasted key', async () => {
  const clipboard = { readText: async () => 'Key: A\n\nA   D   E\nCarry me home' };
  await openSeededSong({ song: buildSong({ key: 'C', sections: [] }), clipboard });
  await pressLabel('Paste');
  await pressLabel('Use this chart');
  expect(screen.getByText('A · 96')).toBeOnTheScreen();
});
