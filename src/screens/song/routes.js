import { StageScreen } from '../stage/StageScreen';
import { SongScreen } from './SongScreen';

export const SONG_ROUTES = [
  { name: 'Song', component: SongScreen },
  {
    name: 'Stage',
    component: StageScreen,
    // The back gesture of iOS would take the swipe that turns a page back.
    options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
  },
];
