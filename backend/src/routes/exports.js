import * as jobs from '../controllers/exports.js';

export const exportRoutes = [
  {method: 'post', path: '/exports', handle: jobs.postExport},
  {method: 'get', path: '/exports/:id', handle: jobs.getExport},
  {method: 'get', path: '/exports/:id/file', handle: jobs.getExportFile},
].map(route => ({...route, access: 'viewSales'}));
