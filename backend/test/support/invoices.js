import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {importFile} from '../../src/services/import/index.js';

const BLANK_LINE = {
  invoice_number: '',
  invoice_date: '2026-03-16',
  invoice_type: 'sale',
  status: '',
  line_no: '',
  customer_id: 'C1',
  customer_name: '',
  rep_code: 'R1',
  rep_name: '',
  area_code: '',
  sku: 'A',
  description: '',
  brand: '',
  unit: '',
  qty: 1,
  net_amount: 100,
  cost: 0,
  promo_amount: '',
  is_return: '',
};

const COLUMNS = Object.keys(BLANK_LINE);

const csvRow = cells =>
  cells.map(cell => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(',');

let invoicesNumbered = 0;

// Imports text or bytes, as a file of that name.
export async function importContent(company, content, options = {}) {
  const file = path.join(tmpdir(), `sales-lines-${randomUUID()}`);
  await writeFile(file, content);
  try {
    return await importFile(company.context, file, {
      source: 'lines.csv',
      ...options,
    });
  } finally {
    await rm(file);
  }
}

// Rows are keyed by the import columns, with amounts in currency units, and null
// for a blank. A row without a number is an invoice of its own.
export function importLines(company, rows, options) {
  const lines = rows.map(row => ({
    ...BLANK_LINE,
    ...row,
    invoice_number:
      row.invoice_number ?? `N${100000 + (invoicesNumbered += 1)}`,
  }));
  const table = [
    COLUMNS,
    ...lines.map(line => COLUMNS.map(name => line[name])),
  ];
  return importContent(company, `${table.map(csvRow).join('\n')}\n`, {
    negate: false,
    blankCost: 'unknown',
    decimal: '.',
    ...options,
  });
}
