import {shownPercentOfGoal} from '../../../common/goals.js';
import {importLines} from '../support/invoices.js';
import {read, sale, setGoal, withTeam} from './support.js';

// Today is day 15 of the 91 in 2026-Q2.
const team = withTeam(['r1', 'R2', 'R3', 'NEW']);
const quarter = '2026-Q1';

const repOf = ({reps}, code) => reps.find(rep => rep.repCode === code);

beforeAll(async () => {
  await importLines(team.company, [
    sale('R1', '2024-09-30', 11),
    sale('R1', '2025-01-20', 70),
    sale('R1', '2025-04-15', 40),
    sale('R1', '2025-04-16', 500),
    sale('R1', '2026-01-01', 120, {rep_name: 'Sample Rep 1'}),
    sale('R1', '2026-03-31', 180, {sku: 'B'}),
    sale('R2', '2026-02-10', 200, {sku: 'C'}),
    sale('R3', '2026-02-10', 9996, {customer_id: 'C3'}),
    sale('R4', '2026-02-10', 5000, {customer_id: 'C4'}),
    sale(null, '2026-02-10', 7),
    sale('R1', '2026-04-02', 130),
    sale('R1', '2026-04-15', -30, {invoice_type: 'credit', qty: -1}),
  ]);
  for (const [repCode, when, netSalesTarget, placementsTarget] of [
    ['R1', quarter, 40000, 3],
    ['R3', quarter, 1000000],
    ['R1', '2026-Q2', 91000],
    ['R1', '2025-Q1', 5000],
  ]) {
    await setGoal(team.manager, {
      repCode,
      quarter: when,
      netSalesTarget,
      placementsTarget,
    });
  }
});

describe('Team', () => {
  test('of one customer, R1 invoices 300 and R2 200: R1 is at 75% of 400', async () => {
    expect(
      repOf(await read(team.manager, '/team', {quarter}), 'R1'),
    ).toMatchObject({
      name: 'Sample Rep 1',
      netSales: 30000,
      goal: {id: expect.any(String), netSalesTarget: 40000},
      pctOfGoal: 75,
      status: 'missed',
      remaining: 10000,
      pace: null,
      placements: 1,
    });
  });

  test('9,996 of 10,000 is sent unrounded, and shows as 99.9%', async () => {
    const {pctOfGoal} = repOf(
      await read(team.manager, '/team', {quarter}),
      'R3',
    );
    expect(pctOfGoal).toBe(99.96);
    expect(shownPercentOfGoal(pctOfGoal)).toBe(99.9);
  });

  test('the team’s % counts only reps who have a goal', async () => {
    expect((await read(team.manager, '/team', {quarter})).total).toMatchObject({
      netSales: 1049600,
      netSalesWithGoal: 1029600,
      netSalesTarget: 1040000,
      pctOfGoal: 99,
      repsWithGoal: 2,
      repsOnTrack: 0,
      placements: 3,
      placementsWithTarget: 1,
      placementsTarget: 3,
    });
  });

  test('a quarter without goals has no % of goal', async () => {
    const {total, reps} = await read(team.manager, '/team', {
      quarter: '2025-Q2',
    });
    expect(total).toMatchObject({
      netSales: 54000,
      pctOfGoal: null,
      status: null,
    });
    expect(reps.map(rep => [rep.goal, rep.pctOfGoal])).toEqual(
      Array(4).fill([null, null]),
    );
  });

  test('lists a managed rep who was never imported, and nobody unmanaged', async () => {
    const answer = await read(team.manager, '/team', {quarter});
    expect(answer.reps.map(rep => rep.repCode)).toEqual([
      'NEW',
      'R2',
      'R3',
      'R1',
    ]);
    expect(repOf(answer, 'NEW')).toMatchObject({netSales: 0, placements: 0});
    expect((await read(team.manager, '/team/new', {quarter})).netSales).toBe(0);
  });

  test('an admin’s total is the company’s, with lines that have no rep', async () => {
    const admin = await team.as({role: 'admin'});
    const {total, reps} = await read(admin, '/team', {quarter});
    const report = await read(admin, '/reports', {
      from: '2026-01-01',
      to: '2026-03-31',
    });
    expect(total.netSales).toBe(report.total.current);
    expect(total.netSalesWithoutRep).toBe(700);
    expect(reps.map(rep => rep.repCode).sort()).toEqual([
      'NEW',
      'R1',
      'R2',
      'R3',
      'R4',
    ]);
  });

  test('a rep sees only their own row', async () => {
    const rep = await team.as({role: 'rep', repCode: 'R2'});
    const {total, reps} = await read(rep, '/team', {quarter});
    expect(reps.map(each => each.repCode)).toEqual(['R2']);
    expect(total).toMatchObject({netSales: 20000, netSalesTarget: null});
  });

  test('a manager with no reps sees nothing', async () => {
    const {total, reps} = await read(
      await team.as({role: 'manager'}),
      '/team',
      {quarter},
    );
    expect([reps, total.netSales, total.placements]).toEqual([[], 0, 0]);
  });

  test('is about the running quarter by default, with each rep’s pace', async () => {
    const answer = await read(team.manager, '/team');
    expect(answer.clock).toMatchObject({
      state: 'running',
      daysElapsed: 15,
      days: 91,
    });
    expect(repOf(answer, 'R1')).toMatchObject({
      netSales: 10000,
      status: 'behind',
      remaining: 81000,
      pace: {expected: 15000, aheadBy: -5000, perWeek: 7461},
    });
  });

  test.each(['2026-Q5', '2026-1'])('refuses the quarter "%s"', async text => {
    const {body} = await team.manager.http
      .get(`/team?quarter=${text}`)
      .expect(400);
    expect(body.field).toBe('quarter');
  });
});

describe('a rep’s page', () => {
  test('has the figures of the rep’s row on Team', async () => {
    const row = repOf(await read(team.manager, '/team', {quarter}), 'R1');
    expect(await read(team.manager, '/team/r1', {quarter})).toMatchObject(row);
  });

  test('adds its months up to the quarter', async () => {
    const {months} = await read(team.manager, '/team/R1', {quarter});
    expect(months).toMatchObject([
      {
        month: '2026-01',
        netSales: 12000,
        pctOfGoal: 30,
        lastYear: {netSales: 7000},
      },
      {month: '2026-02', netSales: 0, pctOfGoal: 30},
      {month: '2026-03', netSales: 18000, pctOfGoal: 75, placements: 1},
    ]);
  });

  test('holds a running quarter against the same days of last year', async () => {
    const {lastYear, months, days} = await read(team.manager, '/team/R1');
    expect(lastYear).toMatchObject({
      from: '2025-04-01',
      to: '2025-04-15',
      netSales: 4000,
    });
    expect(months.map(month => month.hasBegun)).toEqual([true, false, false]);
    expect(days.slice(13, 16)).toEqual([
      {date: '2026-04-14', netSales: 13000, goal: 14000, lastYear: 0},
      {date: '2026-04-15', netSales: 10000, goal: 15000, lastYear: 4000},
      {date: '2026-04-16', netSales: null, goal: 16000, lastYear: 54000},
    ]);
    expect(days.at(-1)).toMatchObject({date: '2026-06-30', goal: 91000});
  });

  test('gives the last eight quarters against their goals', async () => {
    const {quarters} = await read(team.manager, '/team/R1');
    expect(
      quarters.map(each => [each.quarter, each.netSales, each.status]),
    ).toEqual([
      ['2024-Q3', 1100, null],
      ['2024-Q4', 0, null],
      ['2025-Q1', 7000, 'met'],
      ['2025-Q2', 54000, null],
      ['2025-Q3', 0, null],
      ['2025-Q4', 0, null],
      ['2026-Q1', 30000, 'missed'],
      ['2026-Q2', 10000, 'behind'],
    ]);
  });

  test.each([
    '/team/R4',
    '/team/R4/placements',
    '/team/nobody',
    '/goals?repCode=R4',
  ])(
    '%s is refused alike to a manager and a rep outside its scope',
    async path => {
      const rep = await team.as({role: 'rep', repCode: 'R1'});
      for (const {http} of [team.manager, rep]) {
        await http.get(path).expect(403, {
          error: 'forbidden',
          message: "You don't have access to this data.",
        });
      }
    },
  );
});
