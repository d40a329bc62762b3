import * as imports from '../controllers/imports.js';
import {routesFor} from './routesFor.js';

export const importRoutes = routesFor('administer', [
  ['get', '/admin/imports', imports.getImports],
  ['post', '/admin/imports', imports.postImport],
]);
