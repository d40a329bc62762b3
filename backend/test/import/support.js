import {buildReport} from '../../src/services/reports.js';
import {openCompany} from '../support/company.js';
import {importContent} from '../support/invoices.js';

const FORGET_SALES = `
  truncate invoices, lines, line_blocks, placements, wordings, imports, import_choices;
  ${['customers', 'items', 'brands', 'areas', 'reps'].map(table => `delete from ${table} where id <> 0;`).join('')}
  update sales_status set version = gen_random_uuid()`;

// One company for a test file, whose sales are forgotten before each test.
export function sharedCompany(options) {
  const company = {
    forgetSales: () => company.context.db.asOwner(tx => tx.exec(FORGET_SALES)),
    load: (content, choices) => importContent(company, content, choices),
    // The message, and the details, of a refusal that changed nothing.
    async refusalOf(importing) {
      const before = await company.lines();
      const error = await importing().then(
        () => new Error('The file was imported.'),
        refused => refused,
      );
      expect(error).toMatchObject({code: 'import_refused'});
      expect(await company.lines()).toEqual(before);
      return {message: error.message, ...error.details};
    },
    refuse: (content, choices) =>
      company.refusalOf(() => company.load(content, choices)),
    lines: () =>
      company.context.db.ownerRows(`
        select number, type, day, customers.code as customer, reps.code as rep,
          areas.code as area, items.code as sku, line_no as "lineNo", qty,
          net_amount as amount, cost, promo_amount as promo, is_return as "isReturn"
        from invoices
        join lines on invoice_id = invoices.id
        join customers on customers.id = customer_id
        join reps on reps.id = invoices.rep_id
        join areas on areas.id = invoices.area_id
        join items on items.id = item_id
        order by number, day, type, position`),
    // The stored lines, each as its values of `fields`.
    stored: async (...fields) =>
      (await company.lines()).map(line =>
        fields.length > 1 ? fields.map(field => line[field]) : line[fields[0]],
      ),
    // A report on 2026, as each row's figure by its label.
    async figures(metric, grouping) {
      const query = {
        metric,
        groupBy: [grouping],
        from: '2026-01-01',
        to: '2026-12-31',
        filters: {},
      };
      const {rows} = await company.context.db.asOwner(
        tx => buildReport(tx, query),
        {readOnly: true},
      );
      return Object.fromEntries(rows.map(row => [row.labels[0], row.current]));
    },
  };
  beforeAll(async () => Object.assign(company, await openCompany(options)));
  beforeEach(company.forgetSales);
  afterAll(() => company.close());
  return company;
}

export const csv = (...rows) => `${rows.join('\n')}\n`;
