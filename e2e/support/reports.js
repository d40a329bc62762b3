import {importLines} from '../../backend/test/support/invoices.js';

export const MARCH = 'periodSpec=2026-03-01..2026-03-31';

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const choose = (page, name) =>
  page.getByRole('radio', {name}).first().click();

// The text shown in one cell of a report's row.
export async function cellText(page, row, column) {
  const text = await button(
    page,
    new RegExp(`^${row}, ${column}: `),
  ).innerText();
  // An arrow is a letter of the icon font.
  return text.replace(/\p{Co}/gu, '').trim();
}

// A customer with 1,000.00 this March and 800.00 last March, among other sales.
export function importMarchSales(app) {
  const deli = {customer_id: 'C1', customer_name: 'Harbour Deli'};
  const tea = {sku: 'TEA', description: 'Green tea'};
  return importLines(
    app,
    [
      {
        ...deli,
        sku: 'JAM',
        description: 'Fig jam',
        invoice_date: '2025-03-10',
        net_amount: 800,
      },
      {
        ...deli,
        ...tea,
        invoice_date: '2026-03-01',
        net_amount: 649.99,
        invoice_number: 'A-1',
      },
      {
        ...deli,
        ...tea,
        invoice_date: '2026-03-31',
        net_amount: 400.01,
        promo_amount: 20,
      },
      {
        ...deli,
        ...tea,
        invoice_date: '2026-03-20',
        net_amount: -50,
        qty: -1,
        invoice_type: 'credit',
      },
      {...deli, ...tea, invoice_date: '2026-04-01', net_amount: 70},
      {
        ...tea,
        customer_id: 'C2',
        customer_name: 'Corner Market',
        net_amount: 30,
      },
    ],
    {credits: 'negative'},
  );
}
