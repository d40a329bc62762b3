import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

test('QuickBooks Desktop by item takes the item from nested headings', async () => {
  await company.load(
    csv(
      ',Type,Date,Num,Memo,Name,Qty,Sales Price,Amount,Balance',
      'Inventory,,,,,,,,,',
      'Doors (Wooden doors),,,,,,,,,',
      'Oak (Oak door),,,,,,,,,',
      ',Invoice,03/16/2026,7,Oak door,Sample A,2,50.00,100.00,100.00',
      'Total Oak (Oak door),,,,,,2,,100.00,100.00',
      'Doors (Wooden doors) - Other,,,,,,,,,',
      ',Invoice,03/16/2026,7,Any door,Sample A,1,30.00,30.00,30.00',
      'Total Doors (Wooden doors) - Other,,,,,,1,,30.00,30.00',
      'Total Doors (Wooden doors),,,,,,3,,130.00,130.00',
      'Total Inventory,,,,,,3,,130.00,130.00',
      'Service,,,,,,,,,',
      'Fitting,,,,,,,,,',
      ',Sales Receipt,03/17/2026,8,Fitting,Sample B,1,20.00,20.00,20.00',
      ',Payment,03/18/2026,,,Sample B,,,-20.00,0.00',
      'Total Fitting,,,,,,1,,20.00,20.00',
    ),
  );
  expect(await company.stored('customer', 'sku', 'amount')).toEqual([
    ['Sample A', 'Doors:Oak', 10000],
    ['Sample A', 'Doors', 3000],
    ['Sample B', 'Fitting', 2000],
  ]);
});

test('QuickBooks Desktop by rep needs its headings mapped, and says so', async () => {
  const file = csv(
    ',Type,Date,Num,Memo,Name,Item,Qty,Sales Price,Amount,Balance',
    'R7,,,,,,,,,,',
    ',Invoice,03/16/2026,7,Oak door,Sample A,Oak,2,50.00,100.00,100.00',
    'Total R7,,,,,,,2,,100.00,100.00',
  );
  const {notes} = await company.load(file, {dryRun: true});
  expect(notes[0]).toMatch(/"R7" were not used.*rep_code/);
  await company.load(file, {map: {rep_code: '(headings)'}});
  expect(await company.stored('rep', 'customer', 'sku')).toEqual([
    ['R7', 'Sample A', 'Oak'],
  ]);
});

test('headings that could be customers or items are asked about', async () => {
  const file = csv(',Date,Num,Amount', 'Oak', ',2026-03-16,7,100');
  expect((await company.refuse(file)).message).toMatch(
    /could name the customer or the item/,
  );
  await company.load(`Sales by Product/Service Detail\n${file}`);
  expect(await company.stored('customer', 'sku')).toEqual([['', 'Oak']]);
});

test("Xero gives line amounts, not the invoice's total, and no drafts or voids", async () => {
  const {skipped} = await company.load(
    csv(
      '*ContactName,*InvoiceNumber,*InvoiceDate,Total,InventoryItemCode,Description,Quantity,UnitAmount,LineAmount,Type,Status',
      'Sample A,INV-1,16/03/2026,132.00,A,Apples,2,50.0000,100.0000,Sales invoice,Paid',
      'Sample A,INV-1,16/03/2026,132.00,,Freight,1,10.0000,10.0000,Sales invoice,Paid',
      'Sample A,CN-1,17/03/2026,-60.00,A,Apples,1,-50.0000,-50.0000,Sales credit note,Paid',
      'Sample A,INV-2,18/03/2026,6.00,A,Apples,1,5.0000,5.0000,Sales invoice,Draft',
      'Sample A,INV-3,18/03/2026,6.00,A,Apples,1,5.0000,5.0000,Sales invoice,Submitted',
      'Sample A,INV-4,18/03/2026,6.00,A,Apples,1,5.0000,5.0000,Sales invoice,Voided',
    ),
  );
  expect(skipped).toEqual({draft: 2, void: 1});
  expect(await company.stored('number', 'sku', 'amount', 'isReturn')).toEqual([
    ['CN-1', 'A', -5000, true],
    ['INV-1', 'A', 10000, false],
    ['INV-1', '', 1000, false],
  ]);
});

test('Sage 50 has negative sales, which is asked once', async () => {
  const header =
    'Customer ID,Customer Name,Invoice/CM #,Credit Memo,Date,Sales Representative ID,Quantity,Item ID,Description,Amount';
  const file = csv(
    header,
    'C1,Sample A,10,FALSE,3/16/26,R1,2.00,A,Apples,-100.00',
    'C1,Sample A,10,FALSE,3/16/26,R1,0.00,,Discount,5.00',
    'C1,Sample A,11,TRUE,3/17/26,R1,-1.00,A,Apples,50.00',
  );
  expect((await company.refuse(file)).question.choice).toBe('negate');
  await company.load(file, {negate: true});
  await company.load(
    csv(header, 'C1,Sample A,12,FALSE,4/2/26,R1,1.00,A,Apples,-50.00'),
  );
  expect(await company.stored('day', 'type', 'rep', 'qty', 'amount')).toEqual([
    ['2026-03-16', 'sale', 'R1', 2, 10000],
    ['2026-03-16', 'sale', 'R1', 0, -500],
    ['2026-03-17', 'credit', 'R1', -1, -5000],
    ['2026-04-02', 'sale', 'R1', 1, 5000],
  ]);
  const turned = await company.refuse(
    csv(header, 'C1,Sample A,13,FALSE,4/3/26,R1,1.00,A,Apples,50.00'),
  );
  expect(turned.message).toMatch(/had negative sales before/);
});

test('Business Central has its cost per unit', async () => {
  await company.load(
    csv(
      'Document No.,Line No.,Posting Date,Sell-to Customer No.,No.,Description,Quantity,Unit Cost (LCY),Line Discount Amount,Amount',
      '103001,10000,2026-03-16,C1,1896-S,Desk,3,20.25,9.00,171.00',
    ),
  );
  expect(await company.lines()).toMatchObject([
    {
      number: '103001',
      lineNo: 10000,
      customer: 'C1',
      sku: '1896-S',
      cost: 6075,
      promo: 900,
      amount: 17100,
    },
  ]);
});

test('ERPNext has a customer beside its name', async () => {
  await company.load(
    csv(
      'Item Code,Item Name,Invoice,Posting Date,Customer,Customer Name,Territory,Stock Qty,Rate,Amount',
      'A,Apples,SINV-1,2026-03-16,C1,Sample A,North,4,2.50,10.00',
    ),
  );
  expect(await company.lines()).toMatchObject([
    {
      number: 'SINV-1',
      customer: 'C1',
      area: 'North',
      sku: 'A',
      qty: 4,
      amount: 1000,
    },
  ]);
  expect(await company.figures('netSales', 'customer')).toEqual({
    'Sample A': 1000,
  });
});

test('Odoo gives the untaxed total', async () => {
  await company.load(
    csv(
      'Move,Invoice Date,Partner,Salesperson,Product,Product Quantity,Untaxed Total,Total,Move Type',
      'INV/1,2026-03-16,Sample A,Sample Rep 1,Apples,4,10.00,12.00,Customer Invoice',
      'RINV/1,2026-03-17,Sample A,Sample Rep 1,Apples,-1,-2.50,-3.00,Customer Credit Note',
    ),
  );
  expect(
    await company.stored('customer', 'rep', 'sku', 'amount', 'isReturn'),
  ).toEqual([
    ['Sample A', 'Sample Rep 1', 'Apples', 1000, false],
    ['Sample A', 'Sample Rep 1', 'Apples', -250, true],
  ]);
});
