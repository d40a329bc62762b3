import {ROUTES} from '../../constants/routes';
import {SAVED_STRINGS, SETTINGS_STRINGS} from '../../constants/strings/exports';
import {SavedScreen} from '../../screens/tabs/Saved/SavedScreen';
import {SettingsScreen} from '../../screens/tabs/Settings/SettingsScreen';

export const EXPORT_SCREENS = [
  {
    name: ROUTES.saved,
    component: SavedScreen,
    path: 'saved',
    tab: {title: SAVED_STRINGS.title, icon: 'bookmark'},
  },
  {
    name: ROUTES.settings,
    component: SettingsScreen,
    path: 'settings',
    tab: {title: SETTINGS_STRINGS.title, icon: 'cog'},
  },
];
