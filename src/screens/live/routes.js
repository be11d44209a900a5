import { LiveSessionScreen } from './LiveSessionScreen';
import { LiveStageScreen } from './LiveStageScreen';
import { LiveSummaryScreen } from './LiveSummaryScreen';

// A stray swipe must not close a screen that is being played from.
export const LIVE_ROUTES = [
  {
    name: 'LiveSession',
    component: LiveSessionScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  {
    name: 'LiveStage',
    component: LiveStageScreen,
    options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
  },
  { name: 'LiveSummary', component: LiveSummaryScreen },
];
