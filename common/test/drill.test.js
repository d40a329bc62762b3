import {linesBehind} from '../drill.js';

const report = {
  metric: 'returns',
  groupBy: ['customer', 'month'],
  from: '2025-01-20',
  to: '2025-03-10',
  filters: {brand: ['Acme'], customer: ['C1', 'C2']},
};

test('a total opens the lines of the whole report', () => {
  const {groupBy, ...query} = report;
  expect(linesBehind(report)).toEqual(query);
});

test('a row narrows its own filter and keeps the others', () => {
  expect(linesBehind(report, ['C2', '2025-02']).filters).toEqual({
    brand: ['Acme'],
    customer: ['C2'],
  });
  expect(report.filters.customer).toEqual(['C1', 'C2']);
});

test.each([
  ['2025-01', 'current', '2025-01-20', '2025-01-31'],
  ['2025-03', 'current', '2025-03-01', '2025-03-10'],
  ['2025-01', 'lastYear', '2024-01-20', '2024-01-31'],
  ['2025-02', 'lastYear', '2024-02-01', '2024-02-29'],
])('%s, %s, opens %s to %s', (month, column, from, to) => {
  expect(linesBehind(report, ['C1', month], column)).toMatchObject({from, to});
});
