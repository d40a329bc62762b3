import {knownOrNull} from '../../../common/figures.js';
import {PAGE_LINES} from '../../../common/limits.js';
import {METRICS} from '../../../common/metrics.js';
import {readLinesAt} from '../models/invoices.js';
import {findPage, periodOfPage, placeOfCursor} from './summing/paging.js';
import {selectLines} from './summing/selection.js';
import {countLines, totalOf} from './summing/totals.js';

// Nothing for a role that is not given cost, and nulls where cost is unknown.
export function costFigures(netAmount, cost) {
  if (cost === undefined) {
    return {};
  }
  const grossProfit = METRICS.grossProfit.figure(netAmount, cost ?? NaN);
  return {cost: knownOrNull(cost), grossProfit: knownOrNull(grossProfit)};
}

export function describeLine(line, directories) {
  const {lineNo, qty, netAmount, promoAmount, isReturn, cost} = line;
  const {code, label, unit} = directories.item.withId(line.item);
  return {
    lineNo,
    sku: code,
    description: line.description ?? label,
    unit,
    qty,
    netAmount,
    promoAmount,
    isReturn,
    ...costFigures(netAmount, cost),
  };
}

async function readPage(tx, {metric, filters}, period, after, pageSize) {
  const {slices, directories} = await selectLines(tx, {
    metric,
    periods: [period],
    filters,
    groupings: ['customer', 'item'],
  });
  const {places, nextCursor} = findPage(slices, after, pageSize);
  const lines = (await readLinesAt(tx, places)).map(line => {
    const customer = directories.customer.withId(line.customer);
    return {
      invoiceId: String(line.invoiceId),
      invoiceNumber: line.number,
      invoiceType: line.type,
      date: line.day,
      customerKey: customer.code,
      customerName: customer.label,
      ...describeLine(line, directories),
    };
  });
  return {lines, nextCursor};
}

// The total comes from the report's own records, and only the page's months
// are then read line by line.
export async function listLines(tx, query, {pageSize = PAGE_LINES} = {}) {
  const {metric, from, to, filters, cursor} = query;
  const after = placeOfCursor(cursor);
  const {slices} = await selectLines(tx, {
    metric,
    periods: [{from, to}],
    filters,
    groupings: [],
  });
  const period = periodOfPage(slices, query, after, pageSize);
  const {lines, nextCursor} = period
    ? await readPage(tx, query, period, after, pageSize)
    : {lines: [], nextCursor: null};
  if (cursor) {
    return {lines, nextCursor};
  }
  const {amount, cost} = totalOf(slices);
  const count = countLines(slices);
  const total = knownOrNull(METRICS[metric].figure(amount, cost));
  return {lines, nextCursor, count, total, costUnknown: Number.isNaN(cost)};
}
