import {openCompany} from '../support/company.js';
import {signedIn} from '../support/users.js';

// A company for the file's tests, with a manager of `managedRepCodes`.
export function withTeam(managedRepCodes, options) {
  const team = {};
  beforeAll(async () => {
    team.company = await openCompany(options);
    team.as = account => signedIn(team.company, account);
    team.manager = await team.as({role: 'manager', managedRepCodes});
  });
  afterAll(() => team.company.close());
  return team;
}

export const read = async ({http}, path, query = {}) =>
  (await http.get(path).query(query).expect(200)).body;

export const setGoal = async ({http}, goal) =>
  (await http.post('/goals').send(goal).expect(201)).body;

export const sale = (rep_code, invoice_date, net_amount, more) => ({
  rep_code,
  invoice_date,
  net_amount,
  ...more,
});

export async function allPlacements(person, repCode, query) {
  const placements = [];
  let cursor = '';
  do {
    const page = await read(person, `/team/${repCode}/placements`, {
      ...query,
      cursor,
    });
    placements.push(...page.placements);
    cursor = page.nextCursor;
  } while (cursor);
  return placements;
}
