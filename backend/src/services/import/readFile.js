import {createReadStream} from 'node:fs';
import {createGunzip} from 'node:zlib';
import {parse} from 'csv-parse';
import {bitsOf} from './filledColumns.js';
import {createStager} from './stager.js';

const cents = text => (text ? Math.round(Number(text) * 100) : null);

// Reads a CSV file with the documented headers into the spool.
export async function readFile({filePath, given, descriptors}) {
  const stager = createStager(descriptors);
  const bytes = createReadStream(filePath);
  const text = filePath.endsWith('.gz') ? bytes.pipe(createGunzip()) : bytes;
  let fields = [];
  let row = 1;
  for await (const cells of text.pipe(
    parse({columns: names => (fields = names), trim: true}),
  )) {
    row += 1;
    stager.add({
      row,
      number: cells.invoice_number,
      day: cells.invoice_date,
      type: cells.invoice_type || 'sale',
      isVoid: cells.status === 'void',
      lineNo: cells.line_no || null,
      customerCode: cells.customer_id ?? cells.customer_name,
      customerName: cells.customer_name,
      repCode: cells.rep_code ?? cells.rep_name,
      repName: cells.rep_name,
      area: cells.area_code,
      sku: cells.sku ?? cells.description,
      description: cells.description,
      brand: cells.brand,
      unit: cells.unit,
      qty: cells.qty || null,
      amount: cents(cells.net_amount),
      cost: cents(cells.cost),
      promo: cents(cells.promo_amount) ?? 0,
      isReturn: cells.is_return ? cells.is_return === 'true' : null,
    });
  }
  return {
    ...stager.finish(),
    given,
    remembered: {},
    headersKey: fields.join(),
    columns: Object.fromEntries(fields.map(field => [field, field])),
    offeredColumns: bitsOf(fields),
    formats: {},
    skipped: {},
    notes: [],
  };
}
