import { prepareSections, resolveChartDisplay } from '../../domain/layout/chartDisplay';
import { parseSections } from '../../domain/song/songSchema';
import { formatSetName, joinDetails } from '../formatting';
import { CHART_CSS, renderChartHtml } from './chartHtml';
import { renderText } from './markup';

export const CHART_PACK_CSS = `${CHART_CSS}
.page + .page { break-before: page; }
.context, .cue { margin: 0 0 8pt; overflow-wrap: anywhere; }
.context { padding-bottom: 3pt; border-bottom: 0.5pt solid; font-size: 9pt; }
.cue { padding: 4pt 8pt; border: 1pt solid; font-weight: bold; white-space: pre-wrap; }
`;

function renderSongPage(entry, { setlist, runningOrder, role, spelling, songPreferencesById, t }) {
  const { song, item } = entry;
  const set = runningOrder.sets[entry.setNumber - 1];
  const songPreferences = songPreferencesById[song.id];
  const display = resolveChartDisplay({ song, role, songPreferences, spelling, setItem: item });
  const storedSections = parseSections(song.sections);
  const sections = prepareSections(storedSections ?? [], display, role);
  const context = joinDetails([
    setlist.name,
    formatSetName(set, t),
    `${entry.position}/${set.songEntries.length}`,
    t(`common.roles.${role}`),
  ]);
  const cue = joinDetails([item.note, item.hasSegue && t('setlists.segueMark')]);
  return `<section class="page">
    ${renderText('p', 'context', context)}
    ${renderText('p', 'cue', cue)}
    ${renderChartHtml({ song, sections, display, role, t })}
    ${storedSections ? '' : renderText('p', 'cue', t('setlists.print.unreadableChart'))}
  </section>`;
}

/** Returns the chart of each song from a new page, in the setlist's key, styled by CHART_PACK_CSS. */
export function renderChartPackHtml(options) {
  return options.runningOrder.songEntries.map((entry) => renderSongPage(entry, options)).join('');
}
