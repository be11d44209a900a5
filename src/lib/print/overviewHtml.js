import { formatSongDuration } from '../../domain/transfer/exportFields';
import {
  formatBreak,
  formatDateAndVenue,
  formatEstimateNote,
  formatSetName,
  formatSongSummary,
  joinDetails,
} from '../formatting';
import { appendSegueMark, renderText } from './markup';

export const OVERVIEW_CSS = `
body { overflow-wrap: anywhere; }
h1, h2, p { margin: 0; }
.name { font-size: 24pt; line-height: 1.2; }
.details { margin: 2pt 0 6pt; font-size: 12pt; }
.note { font-size: 10pt; font-style: italic; white-space: pre-wrap; }
.set { margin-top: 16pt; padding-bottom: 3pt; border-bottom: 1.5pt solid; }
.set-start, .song, .break { break-inside: avoid; }
.line, .song { display: flex; align-items: baseline; gap: 8pt; }
.set-name { flex: 1; font-size: 14pt; }
.song { padding: 3pt 0; border-bottom: 0.5pt solid #bbb; font-variant-numeric: tabular-nums; }
.position { width: 20pt; text-align: right; }
.texts { flex: 1; }
.title, .key { font-size: 12pt; font-weight: bold; }
.key { width: 36pt; }
.tempo, .duration { width: 50pt; text-align: right; }
.break { margin-top: 14pt; padding: 5pt; border: 1pt dashed; font-weight: bold; text-align: center; }
.footnote { margin-top: 12pt; font-size: 9pt; }
`;

function renderSong(entry, t) {
  const { song, item } = entry;
  return `<div class="song">
    <span class="position">${entry.position}</span>
    <div class="texts">
      ${renderText('p', 'title', appendSegueMark(song.title, entry))}
      ${renderText('p', 'note', item.note)}
    </div>
    ${renderText('span', 'key', entry.key)}
    <span class="tempo">${song.bpm ? t('chart.bpm', { bpm: song.bpm }) : ''}</span>
    <span class="duration">${entry.isEstimated ? '~' : ''}${formatSongDuration(entry.durationSec)}</span>
  </div>`;
}

/** WebKit ignores `break-after: avoid`, so one box keeps the heading with the first song. */
function renderSet(set, t) {
  const [firstSong = '', ...otherSongs] = set.songEntries.map((entry) => renderSong(entry, t));
  return `<div class="set-start">
    <header class="set">
      <div class="line">
        ${renderText('h2', 'set-name', formatSetName(set, t))}
        ${renderText('span', 'summary', formatSongSummary(set, t))}
      </div>
      ${renderText('p', 'note', set.item?.note)}
    </header>
    ${firstSong}
  </div>
  ${otherSongs.join('')}`;
}

function renderBreak(entry, t) {
  return renderText('p', 'break', formatBreak(entry, t));
}

/** Returns the whole running order with its notes and lengths, styled by OVERVIEW_CSS. */
export function renderOverviewHtml({ setlist, runningOrder, language, t }) {
  const details = joinDetails([
    formatDateAndVenue(setlist, language, { isYearRequired: true }),
    formatSongSummary(runningOrder, t),
  ]);
  return [
    renderText('h1', 'name', setlist.name),
    renderText('p', 'details', details),
    renderText('p', 'note', setlist.notes),
    ...runningOrder.entries
      .filter((entry) => entry.kind !== 'song')
      .map((entry) => (entry.kind === 'set' ? renderSet(entry, t) : renderBreak(entry, t))),
    renderText('p', 'footnote', formatEstimateNote(runningOrder, t)),
  ].join('');
}
