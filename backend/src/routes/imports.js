import {getImports, postImport} from '../controllers/imports.js';

export const importRoutes = [
  {method: 'get', path: '/admin/imports', handle: getImports},
  {method: 'post', path: '/admin/imports', handle: postImport},
].map(route => ({...route, access: 'administer'}));
