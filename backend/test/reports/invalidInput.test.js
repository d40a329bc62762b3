import {openCompany} from '../support/company.js';
import {signedIn} from '../support/users.js';

let company;
let http;
beforeAll(async () => {
  company = await openCompany();
  ({http} = await signedIn(company, {role: 'analyst'}));
});
afterAll(() => company.close());

const MARCH = 'from=2026-03-01&to=2026-03-31';

test.each([
  ['/reports?to=2026-03-31', 'from is required'],
  ['/reports?from=2026-02-30&to=2026-03-31', 'from must be a real date'],
  ['/reports?from=2026-04-01&to=2026-03-31', 'from must not be after to'],
  ['/reports?from=2021-01-01&to=2026-01-01', 'span 5 years or less'],
  [`/reports?${MARCH}&metric=profit`, 'metric must be one of'],
  [`/reports?${MARCH}&groupBy=colour`, 'groupBy[0] must be one of'],
  [`/reports?${MARCH}&groupBy=rep,rep`, 'groupBy[1] contains a duplicate'],
  [`/reports?${MARCH}&groupBy=rep,area,item`, 'groupBy must contain less'],
  [`/reports?${MARCH}&sort=size`, 'sort must be one of'],
  [`/reports?${MARCH}&limit=5001`, 'limit must be less'],
  [`/reports?${MARCH}&filters={rep`, 'filters must be JSON'],
  [`/reports?${MARCH}&filters={"month":[]}`, 'filters.month is not allowed'],
  [`/reports?${MARCH}&filters={"rep":"R1"}`, 'filters.rep must be an array'],
  [`/lines?${MARCH}&cursor=next`, 'cursor must be'],
  ['/compare?a=2026-03-01&b=2026-03-01..2026-03-31', 'a must be a period'],
  ['/compare?a=2026-03-01..2026-03-31&b=2026-03-31..2026-03-01', 'b: from'],
  ['/options?dimension=month', 'dimension must be one of'],
])('%s is refused, naming the field', async (path, words) => {
  const {body} = await http.get(path).expect(400);
  expect(body).toMatchObject({
    error: 'invalid_input',
    message: expect.stringContaining(words),
  });
});

test.each(['0', '7', 'abc', '99999999999'])(
  'invoice %s, which does not exist, is forbidden',
  id => http.get(`/invoices/${id}`).expect(403),
);

test('a company with no invoices has empty reports', async () => {
  const {body} = await http
    .get(`/reports?${MARCH}&groupBy=item,brand`)
    .expect(200);
  expect(body).toMatchObject({rows: [], total: {current: 0, changePct: null}});
});
