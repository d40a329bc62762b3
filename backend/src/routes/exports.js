import * as jobs from '../controllers/exports.js';
import {routesFor} from './routesFor.js';

export const exportRoutes = routesFor('viewSales', [
  ['post', '/exports', jobs.postExport],
  ['get', '/exports/:id', jobs.getExport],
  ['get', '/exports/:id/file', jobs.getExportFile],
]);
