import {
  createStandIn,
  tokenOf,
} from '../../../client/src/services/api/standIn/index.js';
import {periodText} from '../../../common/periods.js';
import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {createLedger} from '../support/ledger.js';
import {signedIn} from '../support/users.js';
import {PEOPLE} from './questions.js';
import {importOf} from './steps.js';

const asAddress = ({groupBy, filters, a, b, ...query}) => ({
  ...query,
  groupBy: groupBy?.join(','),
  filters: filters && JSON.stringify(filters),
  a: a && periodText(a),
  b: b && periodText(b),
});

// One company twice: behind the real backend, and in the stand-in.
export async function openTwins() {
  const company = await openCompany();
  const ledger = createLedger();
  const people = {};
  for (const [who, account] of Object.entries(PEOPLE)) {
    people[who] = await signedIn(company, account);
  }
  const standIn = createStandIn({
    ...ledger.data(),
    users: Object.values(people).map(({user}) => user),
  });
  let turn = 0;

  // The stand-in takes the backend's invoice ids, which no rule fixes.
  async function withRealIds({invoices, ...data}) {
    const stored = await company.context.db.ownerRows(
      'select id, type, number from invoices',
    );
    expect(stored).toHaveLength(invoices.length);
    const idOf = ({type, number}) =>
      stored.find(row => row.type === type && row.number === number).id;
    return {
      ...data,
      invoices: invoices.map(invoice => ({...invoice, id: idOf(invoice)})),
    };
  }

  return {
    invoices: () => standIn.data.invoices,
    async take(step) {
      turn += 1;
      const {rows, options} = importOf(step, standIn.data.invoices, turn);
      if (rows.length > 0) {
        await importLines(company, rows, options);
        ledger.add(rows, options);
        Object.assign(standIn.data, await withRealIds(ledger.data()));
      }
    },
    real: (who, path, query = {}) =>
      people[who].http.get(path).query(asAddress(query)),
    expected: (who, path, query = {}) =>
      standIn.request({
        path,
        query: asAddress(query),
        headers: {Authorization: `Bearer ${tokenOf(people[who].user)}`},
      }),
    close: () => company.close(),
  };
}
