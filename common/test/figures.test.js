import {
  againstLastYear,
  gainLossClass,
  isNewSinceLastYear,
} from '../figures.js';
import {METRICS} from '../metrics.js';
import {sortRows} from '../sorting.js';

describe('a figure against last year', () => {
  test.each([
    [1000, 800, 200, 25],
    [20, -40, 60, 150],
    [0, 50, -50, -100],
    [50, 0, 50, null],
    [0, 0, 0, null],
  ])('%d against %d changes by %d, or %p%%', (now, then, change, changePct) => {
    expect(againstLastYear(now, then)).toMatchObject({change, changePct});
  });

  test('an unknown figure makes its changes unknown', () => {
    expect(againstLastYear(NaN, 80)).toEqual({
      current: null,
      lastYear: 80,
      change: null,
      changePct: null,
    });
  });

  test('only a known figure after nothing is new', () => {
    const isNew = (now, then) => isNewSinceLastYear(againstLastYear(now, then));
    expect([isNew(5, 0), isNew(-5, 0)]).toEqual([true, true]);
    expect([isNew(0, 0), isNew(NaN, 0), isNew(5, NaN)]).not.toContain(true);
  });

  test('margin is unknown without net sales, even with a cost', () => {
    expect(METRICS.margin.figure(500, 300)).toBe(40);
    expect(METRICS.margin.figure(0, 300)).toBeNaN();
  });
});

test.each([
  [0, 10, 'new'],
  [10, 0, 'lost'],
  [10, 20, 'growing'],
  [20, 10, 'declining'],
  [100, -20, 'declining'],
  [0, -20, 'declining'],
  [-20, 0, 'growing'],
  [-20, 10, 'growing'],
  [10, 10, 'unchanged'],
  [0, 0, null],
])('from %d to %d is %s', (a, b, expected) => {
  expect(gainLossClass(a, b)).toBe(expected);
});

describe('sorting', () => {
  const row = (label, current, lastYear, key = label) => ({
    keys: [key],
    labels: [label],
    ...againstLastYear(current, lastYear),
  });
  const rows = [
    row('unknown', NaN, 10),
    row('new', 30, 0),
    row('halved', 20, 40),
    row('doubled', 10, 5),
  ];
  const order = (given, sort, grouping = 'item') =>
    sortRows(given, sort, [grouping]).map(({labels}) => labels[0]);

  test.each([
    ['current', ['doubled', 'halved', 'new', 'unknown']],
    ['-current', ['new', 'halved', 'doubled', 'unknown']],
    ['-lastYear', ['halved', 'unknown', 'doubled', 'new']],
    ['change', ['halved', 'doubled', 'new', 'unknown']],
    ['changePct', ['halved', 'doubled', 'new', 'unknown']],
    ['-changePct', ['doubled', 'halved', 'new', 'unknown']],
  ])('by %s gives %p', (sort, expected) => {
    expect(order(rows, sort)).toEqual(expected);
  });

  test('labels ignore letter case, and count their numbers', () => {
    const labels = ['Store 10', 'Zest', 'Épicerie', 'store 9'];
    expect(
      order(
        labels.map(label => row(label, 1, 1)),
        'label',
      ),
    ).toEqual(['Épicerie', 'store 9', 'Store 10', 'Zest']);
  });

  test('months run in date order, whatever their names', () => {
    const months = [
      row('Apr 2026', 1, 1, '2026-04'),
      row('Dec 2025', 1, 1, '2025-12'),
    ];
    expect(order(months, 'label', 'month')).toEqual(['Dec 2025', 'Apr 2026']);
  });
});
