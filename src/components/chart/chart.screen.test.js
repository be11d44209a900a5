import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { buildLine, buildSection } from '../../../tests/support/builders';
import { THEMES } from '../../constants/theme';
import { createI18n } from '../../lib/i18n';
import { ChartView } from './ChartView';
import { ChordDiagramStrip } from './ChordDiagramStrip';
import { Metronome } from './Metronome';
import { SectionMap } from './SectionMap';

const { colors } = THEMES.dark;
const lines = [buildLine('Down the road', { 0: 'G', 9: 'D/F#' })];
const sections = [buildSection({ type: 'chorus', label: null, repeat: 2, lines })];

function renderTranslated(element, language = 'en') {
  render(<I18nextProvider i18n={createI18n(language)}>{element}</I18nextProvider>);
}

function renderChart(role, language) {
  renderTranslated(<ChartView sections={sections} role={role} width={600} />, language);
}

afterEach(() => jest.useRealTimers());

test('a screen reader reads a row as its lyrics and then its chords', () => {
  renderChart('guitar');
  expect(screen.getByLabelText('Down the road. Chords: G, D/F#')).toBeOnTheScreen();
});

test("a section without a label is headed by its type's translated name", () => {
  renderChart('guitar', 'tr');
  expect(screen.getByRole('heading', { name: 'Nakarat ×2' })).toBeOnTheScreen();
});

test('rows below the first screenful are drawn too', () => {
  const longSections = [buildSection({ lines: Array(60).fill(lines[0]) })];
  renderTranslated(<ChartView sections={longSections} role="guitar" width={600} />);
  expect(screen.getAllByText('D/F#')).toHaveLength(60);
});

test('vocals see dimmed chords', () => {
  renderChart('vocals');
  expect(screen.getByText('G')).toHaveStyle({ color: colors.textTertiary });
});

test('bass sees the slash bass stressed', () => {
  renderChart('bass');
  expect(screen.getByText('D/F#')).toHaveStyle({ color: colors.textTertiary });
  expect(screen.getByText('F#')).toHaveStyle({ color: colors.chordText });
});

test('the section map shows the name, first words and repeat count, and no chord', () => {
  renderTranslated(<SectionMap sections={sections} />);
  expect(screen.getByTestId('section-map')).toHaveTextContent('ChorusDown the road×2');
});

test('the diagram strip shows each known chord once', () => {
  renderTranslated(<ChordDiagramStrip chords={['D', 'N.C.', 'D']} role="guitar" />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'D, frets from the lowest string: muted, muted, open, 2, 3, 2',
  );
});

test('the metronome reaches the seventh beat of 7/8 after six eighths', async () => {
  renderTranslated(<Metronome bpm={120} timeSig="7/8" />);
  const startButton = await screen.findByRole('button', { name: 'Start the metronome' });
  jest.useFakeTimers();
  fireEvent.press(startButton);
  act(() => jest.advanceTimersByTime(1510));
  expect(screen.getByTestId('active-beat-7', { includeHiddenElements: true })).toBeOnTheScreen();
});
