import {foldCode, foldSearch} from '../codes.js';
import {metricsFor} from '../metrics.js';
import {ROLES, can, needsCode, seesRep} from '../roles.js';

const rolesThat = test => Object.keys(ROLES).filter(test);

test.each([
  ['viewSales', ['rep', 'manager', 'analyst', 'admin']],
  ['viewCost', ['manager', 'analyst', 'admin']],
  ['viewTeam', ['rep', 'manager', 'admin']],
  ['setGoals', ['manager']],
  ['administer', ['admin']],
])('%s is for %p', (ability, expected) => {
  expect(rolesThat(role => can({role}, ability))).toEqual(expected);
});

test('staff need a code, and a rep does not', () => {
  expect(rolesThat(needsCode)).toEqual(['manager', 'analyst', 'admin']);
});

test('a rep is offered no metric that reveals cost', () => {
  expect(metricsFor({role: 'rep'})).toEqual([
    'netSales',
    'returns',
    'promotions',
  ]);
});

test.each([
  ['rep', ['R1']],
  ['manager', ['R2']],
  ['analyst', ['R1', 'R2', '']],
])('an assignment of another role gives a %s nothing', (role, expected) => {
  const user = {role, repCode: 'r1', managedRepCodes: ['r2']};
  expect(['R1', 'R2', ''].filter(code => seesRep(user, code))).toEqual(
    expected,
  );
});

test('codes ignore letter case and spaces around them, but not accents or zeros', () => {
  expect(foldCode(' CAFE\u0301 ')).toBe(foldCode('café'));
  expect(foldCode('café')).not.toBe(foldCode('cafe'));
  expect(foldCode('007')).not.toBe(foldCode('7'));
});

test('search ignores accents too', () => {
  expect(foldSearch('Épicerie')).toBe('epicerie');
});
