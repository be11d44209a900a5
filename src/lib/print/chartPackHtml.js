import { prepareSections, resolveChartDisplay } from '../../domain/layout/chartDisplay';
import { parseSections } from '../../domain/song/songSchema';
import { formatSetName, joinDetails } from '../formatting';
import { renderChartHtml } from './chartHtml';

function renderSong(entry, { setlist, runningOrder, role, spelling, songPreferencesById, t }) {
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
  const cue = joinDetails([
    item.note,
    item.hasSegue && t('setlists.segueMark'),
    !storedSections && t('setlists.print.unreadableChart'),
  ]);
  return renderChartHtml({ song, sections, display, role, context, cue, t });
}

/** Returns the chart of each song from a new page, in the setlist's key, styled by CHART_CSS. */
export function renderChartPackHtml(options) {
  return options.runningOrder.songEntries.map((entry) => renderSong(entry, options)).join('');
}
