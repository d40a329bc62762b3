import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

const file = (...rows) =>
  csv(
    'invoice_date,invoice_number,invoice_type,sku,qty,net_amount,cost,promo_amount,is_return',
    ...rows.map(row => `2026-03-16,${row}`),
  );

const signs = () =>
  company.stored('qty', 'amount', 'cost', 'promo', 'isReturn');

test.each(['1,80,60,4', '-1,-80,-60,-4', '1,-80,60,4', '-1,80,-60,4'])(
  'a credited item written as %s is a return',
  async values => {
    const summary = await company.load(
      file('1,sale,A,1,300,0', `2,credit,A,${values}`),
    );
    expect(summary).toMatchObject({netTotal: 22000, returnsTotal: 8000});
    expect((await signs())[1]).toEqual([-1, -8000, -6000, -400, true]);
  },
);

test.each([
  ['-100', '10'],
  ['100', '-10'],
])(
  'a return of %s keeps its restocking fee of %s apart',
  async (returned, fee) => {
    const summary = await company.load(
      file(`1,credit,A,1,${returned}`, `1,credit,FEE,1,${fee}`),
    );
    expect(summary).toMatchObject({netTotal: -9000, returnsTotal: 10000});
  },
);

test('a price correction lowers net sales and is no return', async () => {
  const summary = await company.load(
    file(
      '1,credit,A,0,-5',
      '1,credit,,1,-7',
      '1,credit,A,,-1',
      '1,credit,A,1,-2,,,no',
    ),
  );
  expect(summary).toMatchObject({netTotal: -1500, returnsTotal: 0});
});

test('on a sale, a return has a flag or a negative quantity', async () => {
  await company.load(
    file(
      '1,sale,A,9,90,9',
      '1,sale,A,-1,-10,1',
      '1,sale,A,1,-10,0',
      '1,sale,A,2,20,2,1,yes',
    ),
  );
  expect(await signs()).toEqual([
    [9, 9000, 900, 0, false],
    [-1, -1000, -100, 0, true],
    [1, -1000, 0, 0, false],
    [-2, -2000, -200, -100, true],
  ]);
});

test('most credits decide for all, whatever their number of lines', async () => {
  await company.load(
    file(
      '1,credit,,,5',
      '2,credit,,,6',
      '3,credit,,,-1',
      '3,credit,,,-1',
      '3,credit,,,-1',
    ),
  );
  expect(await company.stored('amount')).toEqual([-500, -600, 100, 100, 100]);
});

test('a tie of credits is asked about, and the answer is remembered', async () => {
  const tie = file('1,credit,,,5', '2,credit,,,-6');
  expect((await company.refuse(tie)).question.choice).toBe('credits');
  await company.load(tie, {credits: 'negative'});
  await company.load(file('3,credit,,,7'));
  expect(await company.stored('amount')).toEqual([500, -600, 700]);
});

test('negating turns the other columns only where they are negative too', async () => {
  await company.load(file('1,sale,A,-2,-100,60,-5'), {negate: true});
  expect(await signs()).toEqual([[2, 10000, 6000, 500, false]]);
});

describe('cost', () => {
  test('is unknown in a file that has none', async () => {
    const {notes} = await company.load(file('1,sale,A,1,100', '1,sale,,,-5'));
    expect(await company.stored('cost')).toEqual([null, null]);
    expect(notes).toEqual([expect.stringContaining('no cost')]);
  });

  test('is zero when blank on a fee or a discount', async () => {
    await company.load(
      file('1,sale,A,1,100,60', '1,sale,,1,9', '1,sale,DISCOUNT,1,-5'),
    );
    expect(await company.stored('cost')).toEqual([6000, 0, 0]);
  });

  test.each([
    ['zero', 0],
    ['unknown', null],
  ])(
    'is asked about when blank on an item sold, and may be %s',
    async (blankCost, cost) => {
      const blanks = file(
        '1,sale,A,1,100,60',
        '1,sale,B,1,9',
        '1,sale,C,1,9',
        '1,sale,,,-5',
      );
      expect((await company.refuse(blanks)).message).toMatch(
        /2 items sold.*: B, C\.$/,
      );
      await company.load(blanks, {blankCost});
      expect(await company.stored('cost')).toEqual([6000, cost, cost, 0]);
    },
  );
});
