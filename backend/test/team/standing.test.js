import {
  quarterClock,
  shownPercentOfGoal,
  standing,
} from '../../../common/goals.js';

const clockOn = (today, latestInvoiceDate = today) =>
  quarterClock('2027-Q1', {today, latestInvoiceDate});

test.each([
  [99.96, 99.9],
  [99.9999, 99.9],
  [100, 100],
  [100.04, 100],
  [66.666, 66.7],
  [250, 250],
  [-12.34, -12.3],
])('%d%% of goal shows as %d%%', (percent, shown) => {
  expect(shownPercentOfGoal(percent)).toBe(shown);
});

describe('the clock of a quarter', () => {
  test.each([
    ['2026-12-31', {state: 'upcoming'}],
    ['2027-01-01', {state: 'running', daysElapsed: 1, daysLeft: 89}],
    ['2027-03-31', {state: 'running', pctElapsed: 100, daysLeft: 0}],
    ['2027-04-01', {state: 'closed'}],
  ])('on %s', (today, expected) => {
    expect(clockOn(today)).toMatchObject({days: 90, ...expected});
  });

  test.each([
    ['stops at the newest invoice', '2027-01-04', '2027-01-04'],
    ['ignores an invoice dated after today', '2027-02-01', '2027-01-06'],
    ['runs to today before the first invoice', '2026-12-30', '2027-01-06'],
    ['runs to today in an empty company', null, '2027-01-06'],
  ])('%s', (_, latest, asOf) => {
    expect(clockOn('2027-01-06', latest).asOf).toBe(asOf);
  });
});

describe('against a goal of 900,000', () => {
  const on = (today, netSales) => standing(netSales, 900000, clockOn(today));

  test('pace is the share of days elapsed, and the rest is spread over weeks', () => {
    expect(on('2027-01-06', 48000)).toMatchObject({
      status: 'behind',
      remaining: 852000,
      pace: {expected: 60000, aheadBy: -12000, perWeek: 71000},
    });
  });

  test('the last week needs all that remains, and no more', () => {
    expect(on('2027-03-29', 800000).pace.perWeek).toBe(100000);
    expect(on('2027-03-31', 800000).pace.perWeek).toBe(100000);
  });

  test.each([
    ['2027-01-06', 60000, 'ahead'],
    ['2027-01-06', 59999, 'behind'],
    ['2027-01-06', 900000, 'met'],
    ['2027-04-01', 899999, 'missed'],
    ['2026-12-31', 0, 'upcoming'],
  ])('on %s, %d is %s', (today, netSales, status) => {
    expect(on(today, netSales).status).toBe(status);
  });

  test('returns beyond sales add to what remains', () => {
    expect(on('2027-01-06', -9000)).toMatchObject({
      pctOfGoal: -1,
      remaining: 909000,
      surplus: 0,
    });
  });
});
