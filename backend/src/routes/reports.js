import * as reports from '../controllers/reports.js';

export const reportRoutes = Object.entries({
  '/reports': reports.getReport,
  '/compare': reports.getComparison,
  '/lines': reports.getLines,
  '/invoices/:id': reports.getInvoice,
  '/options': reports.getOptions,
}).map(([path, handle]) => ({
  method: 'get',
  path,
  access: 'viewSales',
  handle,
}));
