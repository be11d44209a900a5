import enCommon from './en/common.json';
import enAuth from './en/auth.json';
import enChart from './en/chart.json';
import enLibrary from './en/library.json';
import enSong from './en/song.json';
import enStage from './en/stage.json';
import enEditor from './en/editor.json';
import enSetlists from './en/setlists.json';
import enLive from './en/live.json';
import enGuests from './en/guests.json';
import enSettings from './en/settings.json';
import enSync from './en/sync.json';
import enErrors from './en/errors.json';
import trCommon from './tr/common.json';
import trAuth from './tr/auth.json';
import trChart from './tr/chart.json';
import trLibrary from './tr/library.json';
import trSong from './tr/song.json';
import trStage from './tr/stage.json';
import trEditor from './tr/editor.json';
import trSetlists from './tr/setlists.json';
import trLive from './tr/live.json';
import trGuests from './tr/guests.json';
import trSettings from './tr/settings.json';
import trSync from './tr/sync.json';
import trErrors from './tr/errors.json';

function mergeErrors(groups) {
  return {
    ...groups,
    errors: Object.assign({}, groups.errors, ...Object.values(groups).map((group) => group.errors)),
  };
}

export const en = mergeErrors({
  common: enCommon,
  auth: enAuth,
  chart: enChart,
  library: enLibrary,
  song: enSong,
  stage: enStage,
  editor: enEditor,
  setlists: enSetlists,
  live: enLive,
  guests: enGuests,
  settings: enSettings,
  sync: enSync,
  errors: enErrors,
});
export const tr = mergeErrors({
  common: trCommon,
  auth: trAuth,
  chart: trChart,
  library: trLibrary,
  song: trSong,
  stage: trStage,
  editor: trEditor,
  setlists: trSetlists,
  live: trLive,
  guests: trGuests,
  settings: trSettings,
  sync: trSync,
  errors: trErrors,
});
