import {ROUTES} from '../../constants/routes';
import {COMPARE, REPORTS} from '../../constants/strings/reports';
import {InvoiceScreen} from '../../screens/pushed/Invoice/InvoiceScreen';
import {LinesScreen} from '../../screens/pushed/Lines/LinesScreen';
import {ReportScreen} from '../../screens/pushed/Report/ReportScreen';
import {CompareScreen} from '../../screens/tabs/Compare/CompareScreen';
import {ReportsScreen} from '../../screens/tabs/Reports/ReportsScreen';

export const REPORT_SCREENS = [
  {
    name: ROUTES.reports,
    component: ReportsScreen,
    path: '',
    tab: {title: REPORTS.tab, icon: 'chart-box'},
  },
  {
    name: ROUTES.compare,
    component: CompareScreen,
    path: 'compare',
    tab: {title: COMPARE.tab, icon: 'swap-vertical-circle'},
  },
  {name: ROUTES.report, component: ReportScreen, path: 'report'},
  {name: ROUTES.comparison, component: CompareScreen, path: 'comparison'},
  {name: ROUTES.lines, component: LinesScreen, path: 'lines'},
  {name: ROUTES.invoice, component: InvoiceScreen, path: 'invoices/:id'},
];
