import {startExportRunner} from '../../src/services/exports/runner.js';
import {openOffice} from '../accounts/support.js';
import {MARCH, finishedJob} from '../exports/support.js';
import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';

export const PEOPLE = {
  'rep R1': {role: 'rep', repCode: 'R1'},
  'rep R3, with areas': {role: 'rep', repCode: 'R3', areas: ['Area R1']},
  'a rep with no sales': {role: 'rep', repCode: 'R9'},
  'the manager of R1 and R2': {role: 'manager', managedRepCodes: ['R1', 'R2']},
  'the manager of R3': {role: 'manager', managedRepCodes: ['R3']},
  'a manager of nobody': {role: 'manager'},
  'an analyst': {role: 'analyst'},
  'an administrator': {role: 'admin'},
};

// Each rep, and "no rep", has things of its own, and all share one customer and item.
const linesOf = rep => [
  {
    rep_code: rep,
    rep_name: rep && `Sample ${rep}`,
    customer_id: `Customer ${rep}`,
    customer_name: `Sample customer ${rep}`,
    area_code: `Area ${rep}`,
    sku: `Item ${rep}`,
    brand: `Brand ${rep}`,
    cost: 60,
  },
  {rep_code: rep, customer_id: 'Shared', sku: 'Shared', promo_amount: 5},
];

// A company with rows in every table, belonging to every kind of person.
export async function openPopulatedOffice() {
  const office = await openOffice();
  await importLines(office, ['R1', 'R2', 'R3', ''].flatMap(linesOf));
  const stopExports = startExportRunner(office.context);
  const people = {};
  for (const [name, account] of Object.entries(PEOPLE)) {
    const {user, http} = (people[name] = await signedIn(office, account));
    const view = {
      name,
      metric: 'netSales',
      groupings: ['rep'],
      periodSpec: MARCH,
      filters: {},
    };
    await http.post('/saved-views').send(view).expect(201);
    await finishedJob(http);
    for (const repCode of user.managedRepCodes) {
      const goal = {repCode, quarter: '2026-Q1', netSalesTarget: 100};
      await http.post('/goals').send(goal).expect(201);
    }
  }
  await stopExports();
  const {email} = await office.issue('analyst');
  await office.logIn(email, 'a wrong guess');
  await office.challenge(email);
  await office.issue('analyst', {password: undefined});
  return {office, people};
}
