import {accountRoutes} from './accounts.js';
import {exportRoutes} from './exports.js';
import {healthRoutes} from './health.js';
import {importRoutes} from './imports.js';
import {reportRoutes} from './reports.js';
import {savedViewRoutes} from './savedViews.js';
import {teamRoutes} from './team.js';

export const ROUTES = [
  ...healthRoutes,
  ...accountRoutes,
  ...reportRoutes,
  ...teamRoutes,
  ...savedViewRoutes,
  ...exportRoutes,
  ...importRoutes,
];
