import { SetlistEditScreen } from './edit/SetlistEditScreen';
import { SetlistScreen } from './SetlistScreen';

export const SETLIST_ROUTES = [
  { name: 'Setlist', component: SetlistScreen },
  { name: 'SetlistEdit', component: SetlistEditScreen },
];
