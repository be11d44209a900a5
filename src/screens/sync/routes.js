import { ConflictScreen } from './conflict/ConflictScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SyncIssuesScreen } from './SyncIssuesScreen';

export const SYNC_ROUTES = [
  { name: 'SyncIssues', component: SyncIssuesScreen },
  { name: 'SyncConflict', component: ConflictScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
];
