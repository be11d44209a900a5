import { EditorScreen } from './EditorScreen';

export const EDITOR_ROUTES = [
  // From iOS 26 a swipe anywhere goes back by default, which would take a chord's drag.
  { name: 'Editor', component: EditorScreen, options: { fullScreenGestureEnabled: false } },
];
