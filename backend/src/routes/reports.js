import * as reports from '../controllers/reports.js';
import {routesFor} from './routesFor.js';

export const reportRoutes = routesFor('viewSales', [
  ['get', '/reports', reports.getReport],
  ['get', '/compare', reports.getComparison],
  ['get', '/lines', reports.getLines],
  ['get', '/invoices/:id', reports.getInvoice],
  ['get', '/options', reports.getOptions],
]);
