import {ROUTES} from '../../constants/routes';
import {ImportsScreen} from '../../screens/pushed/Imports/ImportsScreen';

export const IMPORT_SCREENS = [
  {
    name: ROUTES.imports,
    component: ImportsScreen,
    path: 'imports',
    under: ROUTES.settings,
    ability: 'administer',
  },
];
