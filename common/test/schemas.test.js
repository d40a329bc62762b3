import {VALIDATION_OPTIONS, periodSpec} from '../schemas/fields.js';
import {compareQuery, reportQuery} from '../schemas/reports.js';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

const problem = (schema, input) =>
  schema.validate(input, VALIDATION_OPTIONS).error?.message;

test('a report reads the same from an address as from a JSON body', () => {
  const body = {...MARCH, groupBy: ['rep', 'month'], filters: {brand: ['']}};
  const address = {...MARCH, groupBy: 'rep,month', filters: '{"brand":[""]}'};
  expect(reportQuery.validate(address)).toEqual({
    value: {metric: 'netSales', ...body},
  });
  expect(reportQuery.validate(body)).toEqual(reportQuery.validate(address));
});

test.each([
  [{from: '2026-02-30'}, /^from must be a real date/],
  [{from: '2026-04-01'}, /^from must not be after to/],
  [{from: '2021-03-31'}, /5 years or less/],
  [{metric: 'profit'}, /^metric must be one of/],
  [{groupBy: 'rep,area,month'}, /^groupBy must contain less than or equal/],
  [{groupBy: 'rep,rep'}, /^groupBy.* duplicate/],
  [{filters: '{'}, /^filters must be JSON/],
  [{filters: '{"month":["2026-03"]}'}, /^filters.month is not allowed/],
  [{filters: {rep: ['R\0']}}, /^filters.rep.* NUL/],
  [{limit: 5001}, /^limit/],
])('a report with %j is refused by name', (fields, message) => {
  expect(problem(reportQuery, {...MARCH, ...fields})).toMatch(message);
});

test('a range may span exactly five years', () => {
  expect(problem(reportQuery, {...MARCH, from: '2021-04-01'})).toBeUndefined();
});

test.each([
  ['2026-03-01', /^b must be a period/],
  ['2026-03-31..2026-03-01', /^b: from must not be after to/],
])('a comparison names its wrong period %s', (b, message) => {
  expect(problem(compareQuery, {a: MARCH, b})).toMatch(message);
});

test('a period spec is a preset or both ends of a range', () => {
  const isRight = spec => !problem(periodSpec, spec);
  expect([{preset: 'lastYear'}, MARCH].map(isRight)).toEqual([true, true]);
  expect(
    [{}, {from: MARCH.from}, {preset: 'lastYear', ...MARCH}].map(isRight),
  ).not.toContain(true);
});
