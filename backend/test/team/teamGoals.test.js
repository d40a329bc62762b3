import {importLines} from '../support/invoices.js';
import {read, sale, setGoal, withTeam} from './support.js';

const team = withTeam(['R1', 'R2', 'R3']);

const saveAll = (quarter, goals) =>
  team.manager.http.put('/goals').send({quarter, goals});
const targetsIn = async quarter =>
  (await read(team.manager, '/goals', {quarter})).goals.map(goal => [
    goal.repCode,
    goal.netSalesTarget,
  ]);

describe('the plan for a quarter', () => {
  const plan = async query =>
    (await read(team.manager, '/goals/plan', {quarter: '2026-Q2', ...query}))
      .reps;
  const suggestions = async query =>
    (await plan(query)).map(rep => rep.suggestion);

  beforeAll(async () => {
    await importLines(team.company, [
      sale('R1', '2025-06-30', 1234.56),
      sale('R1', '2026-01-01', 900),
      sale('R2', '2025-05-01', -50),
      sale('R4', '2025-05-01', 70),
    ]);
    await setGoal(team.manager, {
      repCode: 'R1',
      quarter: '2026-Q1',
      netSalesTarget: 100050,
      placementsTarget: 6,
    });
  });

  test('gives each managed rep’s last quarter and same quarter last year', async () => {
    expect(await plan()).toMatchObject([
      {
        repCode: 'R1',
        goal: null,
        lastQuarter: {
          quarter: '2026-Q1',
          netSales: 90000,
          goal: {netSalesTarget: 100050},
        },
        lastYear: {quarter: '2025-Q2', netSales: 123456},
        suggestion: null,
      },
      {repCode: 'R2', lastYear: {netSales: -5000}},
      {repCode: 'R3', lastYear: {netSales: 0}},
    ]);
  });

  test('suggests last quarter’s goals as they were', async () => {
    expect(await suggestions({basis: 'lastQuarterGoal'})).toEqual([
      {netSalesTarget: 100050, placementsTarget: 6},
      null,
      null,
    ]);
  });

  test.each([
    [10, 135800],
    [-2.5, 120400],
  ])(
    'suggests last year’s sales plus %d%% in whole units, where there were any',
    async (percent, netSalesTarget) => {
      expect(await suggestions({basis: 'lastYearSales', percent})).toEqual([
        {netSalesTarget, placementsTarget: null},
        null,
        null,
      ]);
    },
  );
});

describe('saving the whole team', () => {
  const goalOf = (repCode, quarter) =>
    setGoal(team.manager, {repCode, quarter, netSalesTarget: 100});

  test('creates, edits and deletes in one call', async () => {
    const quarter = '2027-Q1';
    const [first, second] = [
      await goalOf('R1', quarter),
      await goalOf('R2', quarter),
    ];
    await saveAll(quarter, [
      {repCode: 'r1', netSalesTarget: 150, updatedAt: first.updatedAt},
      {repCode: 'R2', netSalesTarget: null, updatedAt: second.updatedAt},
      {repCode: 'R3', netSalesTarget: 300, updatedAt: null},
    ]).expect(200);
    expect(await targetsIn(quarter)).toEqual([
      ['R1', 150],
      ['R3', 300],
    ]);
  });

  test.each([
    ['an unmanaged rep', {repCode: 'R4', netSalesTarget: 1}, 403],
    ['a target of 0', {repCode: 'R2', netSalesTarget: 0}, 400],
    ['a rep twice', {repCode: 'r1', netSalesTarget: 1}, 400],
  ])('stores nothing when it names %s', async (_, wrong, status) => {
    await saveAll('2027-Q2', [
      {repCode: 'R1', netSalesTarget: 5},
      wrong,
    ]).expect(status);
    expect(await targetsIn('2027-Q2')).toEqual([]);
  });

  test('stores nothing when goals changed meanwhile, and names each', async () => {
    const quarter = '2027-Q3';
    const created = await goalOf('R2', quarter);
    const {body} = await saveAll(quarter, [
      {repCode: 'R1', netSalesTarget: 5, updatedAt: null},
      {repCode: 'R2', netSalesTarget: 5, updatedAt: null},
      {repCode: 'R3', netSalesTarget: 5, updatedAt: created.updatedAt},
    ]).expect(409);
    expect(body.conflicts).toEqual([
      {repCode: 'R2', current: created},
      {repCode: 'R3', current: null},
    ]);
    expect(await targetsIn(quarter)).toEqual([['R2', 100]]);
  });
});
