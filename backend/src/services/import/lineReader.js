import {HEADINGS_COLUMN} from '../../../../common/importFields.js';
import {times, toCents} from './cells/numbers.js';
import {cellText, readCode, readText} from './cells/text.js';
import {readFlag, readStatus, readType, readXeroStatus} from './cells/words.js';
import {overflowFinder} from './layout/overflow.js';
import {BadValue, shortened} from './refusals.js';

const NO_SALES = ['draft', 'payment', 'estimate', 'order'];

// Some tools write invoice 1001 as 1001.0, which must not become a second one.
const WHOLE_AS_DECIMAL = /(?<=^\d+)\.0$/;

// Without a code column, the name serves as the code.
export const NAME_FOR_CODE = {
  customer_id: 'customer_name',
  rep_code: 'rep_name',
  sku: 'description',
};

function required(value) {
  if (value === '' || value === null) {
    throw new BadValue('is missing');
  }
  return value;
}

function readLineNumber(cell) {
  const text = cellText(cell);
  if (text && !/^\d{1,9}(\.0+)?$/.test(text)) {
    throw new BadValue('is not a whole number');
  }
  return text ? Number(text) : null;
}

// Gives a function that reads a row as {line}, {skip: reason} or {problems}.
export function createLineReader(
  layout,
  {dates, numbers, currency, headings, replacePeriod},
) {
  const {headers, columns, system} = layout;
  const overflowOf = overflowFinder(layout);
  let current;
  let problems;
  let previous = {};

  // Makes the reader of one field, which notes a bad value instead of giving it.
  function field(name, read, absent = '') {
    const column = columns[name] ?? columns[NAME_FOR_CODE[name]];
    if (!column) {
      return () => absent;
    }
    const index = headers.indexOf(column);
    return extra => {
      const cell =
        column === HEADINGS_COLUMN ? headings.ofLine() : current.cells[index];
      try {
        return read(cell, extra);
      } catch (error) {
        if (!(error instanceof BadValue)) {
          throw error;
        }
        const value = shortened(cellText(cell));
        problems.push({row: current.row, column, value, reason: error.reason});
        return absent;
      }
    };
  }

  function readCents(cell) {
    const plain = numbers.read(cell);
    return plain === null ? null : toCents(plain);
  }

  function readDay(cell, earlierDay) {
    const day = earlierDay && !cellText(cell) ? earlierDay : dates.read(cell);
    if (replacePeriod && (day < replacePeriod.from || day > replacePeriod.to)) {
      throw new BadValue(
        `is outside the period to replace, ${replacePeriod.from} to ${replacePeriod.to}`,
      );
    }
    return day;
  }

  function readUnitCost(cell, qty) {
    const plain = numbers.read(cell);
    return plain === null || qty === null ? null : toCents(times(plain, qty));
  }

  const text = name => field(name, cell => readText(cell));
  const code = name => field(name, readCode);
  const numberAt = headers.indexOf(columns.invoice_number);
  const read = {
    number: field('invoice_number', cell =>
      required(readCode(cell)).replace(WHOLE_AS_DECIMAL, ''),
    ),
    day: field('invoice_date', readDay),
    type: field('invoice_type', readType),
    status: field('status', system === 'xero' ? readXeroStatus : readStatus),
    isCredit: field('is_credit', readFlag),
    isVoid: field('is_void', readFlag),
    currency: field(
      'currency',
      cell => cellText(cell) && currency.check(cellText(cell)),
    ),
    lineNo: field('line_no', readLineNumber, null),
    customerCode: code('customer_id'),
    customerName: text('customer_name'),
    repCode: code('rep_code'),
    repName: text('rep_name'),
    area: code('area_code'),
    sku: code('sku'),
    description: text('description'),
    brand: code('brand'),
    unit: code('unit'),
    qty: field('qty', numbers.read, null),
    amount: field(
      'net_amount',
      (cell, isText) => (isText ? readCents(cell) : required(readCents(cell))),
      null,
    ),
    cost: columns.unit_cost
      ? field('unit_cost', readUnitCost, null)
      : field('cost', readCents, null),
    promo: field('promo_amount', readCents, null),
    isReturn: field('is_return', readFlag),
  };

  // Some exports give an invoice's type, status and date on its first line only.
  function readHead() {
    const number = cellText(current.cells[numberAt]);
    const earlier = number && number === previous.number ? previous : {};
    const type = read.type() || earlier.type;
    const status = read.status() || earlier.status;
    const skip = [type, status].find(word => NO_SALES.includes(word));
    previous = {number, type, status, day: skip ? '' : read.day(earlier.day)};
    if (skip) {
      return {skip};
    }
    const isVoid =
      type === 'void' || status === 'void' || read.isVoid() === 'yes';
    const isCredit = type === 'credit' || read.isCredit() === 'yes';
    const saleType = type === 'void' ? 'any' : 'sale';
    return {isVoid, type: isCredit ? 'credit' : saleType};
  }

  function readLine({isVoid, type}) {
    const sku = read.sku();
    const description = read.description();
    const qty = isVoid ? null : read.qty();
    const isReturn = isVoid ? '' : read.isReturn();
    // Only a line of pure text, such as a delivery note, may lack its amount.
    const isText =
      description && qty === null && (columns.sku ? !sku : columns.qty);
    return {
      row: current.row,
      number: read.number(),
      day: previous.day,
      type,
      isVoid,
      customerCode: read.customerCode(),
      customerName: read.customerName(),
      repCode: read.repCode(),
      repName: read.repName(),
      area: read.area(),
      lineNo: read.lineNo(),
      sku,
      description,
      brand: read.brand(),
      unit: read.unit(),
      qty,
      amount: isVoid ? 0 : read.amount(isText),
      cost: isVoid ? null : read.cost(qty),
      promo: isVoid ? 0 : (read.promo() ?? 0),
      isReturn: isReturn ? isReturn === 'yes' : null,
    };
  }

  return row => {
    current = row;
    problems = overflowOf(row);
    const head = readHead();
    if (head.skip) {
      return head;
    }
    const line = readLine(head);
    if (!line.isVoid) {
      read.currency();
    }
    if (problems.length > 0) {
      return {problems};
    }
    return line.amount === null ? {skip: 'text'} : {line};
  };
}
