import { buildLine, buildSection, buildSong } from '../../../tests/support/builders';
import { resolveChartDisplay } from '../../domain/layout/chartDisplay';
import { createI18n } from '../i18n';
import { renderChartHtml } from './chartHtml';

const { t } = createI18n('en');

function renderHtml({ song = buildSong(), sections = [buildSection()], role = 'guitar' }) {
  return renderChartHtml({ song, sections, display: resolveChartDisplay({ song, role }), role, t });
}

test('every field that a user types is escaped', () => {
  const markup = '<i>&';
  const song = buildSong({ title: markup, artist: markup, notes: markup });
  const lines = [
    buildLine(markup, { 0: markup }, { note: markup }),
    buildLine(markup, { 0: markup }, { chordOnly: true }),
  ];
  const html = renderHtml({
    song,
    sections: [buildSection({ label: markup, note: markup, lines })],
  });
  expect(html).not.toContain('<i>');
  expect(html.match(/&lt;i&gt;&amp;/g)).toHaveLength(10);
});

test.each([
  ['guitar', 'Sample Band · 96 BPM · 4/4 · Capo 2 · Sounds in A · play G shapes'],
  ['keys', 'Sample Band · Key A · 96 BPM · 4/4'],
  ['drums', 'Sample Band · 96 BPM · 4/4'],
])('the header for %s reads "%s"', (role, expectedDetails) => {
  const html = renderHtml({ song: buildSong({ key: 'A', capo: 2 }), role });
  expect(html).toContain(`>${expectedDetails}</p>`);
});

test('the bass chart prints the note to play in bold', () => {
  expect(renderHtml({ role: 'bass' })).toContain('D/<b>F#</b>');
});

test('the drums chart prints no chord', () => {
  expect(renderHtml({ role: 'drums' })).not.toContain('D/F#');
});

test('a later page names its song and its number', () => {
  const lines = Array(60).fill(buildLine('Down the road', { 0: 'G' }));
  expect(renderHtml({ sections: [buildSection({ lines })] })).toContain('River Road · Page 2');
});
