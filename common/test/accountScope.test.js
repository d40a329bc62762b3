import {describeScope} from '../accountScope.js';

const manager = (...managedRepCodes) => ({role: 'manager', managedRepCodes});

test.each([
  [
    {role: 'rep', repCode: 'R1'},
    'Sees the sales and goals of R1, but no cost or profit.',
  ],
  [manager(), 'Sees nothing until a rep is assigned.'],
  [
    manager(...'ABCDE'),
    'Sees the sales, profit and goals of A, B, C, D and E, and sets those goals.',
  ],
  [
    manager(...'ABCDEF'),
    'Sees the sales, profit and goals of A, B, C, D and 2 others, and sets those goals.',
  ],
  [{role: 'analyst'}, 'Sees the sales and profit of the whole company.'],
  [
    {role: 'admin'},
    'Sees the sales, profit and goals of the whole company, and runs accounts and imports.',
  ],
])('%j: %s', (user, sentence) => {
  expect(describeScope(user)).toBe(sentence);
});
