import {SALES} from '../../backend/test/exports/sales.js';
import {importLines} from '../../backend/test/support/invoices.js';
import {openAppWithMail, seen} from './accounts.js';

const MARCH_REPORT =
  '/report?metric=netSales&groupings=customer&periodSpec=2026-03-01..2026-03-31';

// A company with a few sales, whose users start at March's report by customer.
export async function openAppWithReport() {
  const app = await openAppWithMail();
  await importLines(app, SALES);
  return {
    ...app,
    async openReport(account = {role: 'analyst'}, device = {}) {
      const session = await app.signInAs(account, {
        path: MARCH_REPORT,
        ...device,
      });
      await seen(session.page, 'Harbour Deli');
      return session;
    },
  };
}

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const storedText = page =>
  page.evaluate(() => JSON.stringify({...sessionStorage}));
