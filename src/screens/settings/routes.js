import { DeleteAccountScreen } from './account/DeleteAccountScreen';
import { MembersScreen } from './members/MembersScreen';
import { PedalTestScreen } from './PedalTestScreen';
import { TipSettingsScreen } from './tips/TipSettingsScreen';

export const DELETE_ACCOUNT_ROUTE = { name: 'DeleteAccount', component: DeleteAccountScreen };

export const SETTINGS_ROUTES = [
  { name: 'Members', component: MembersScreen },
  { name: 'TipSettings', component: TipSettingsScreen },
  { name: 'PedalTest', component: PedalTestScreen },
  DELETE_ACCOUNT_ROUTE,
];
