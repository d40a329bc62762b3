import {
  columnsSignedLikeSales,
  countInvoiceSigns,
  defineSignedLines,
  itemsSoldWithoutCost,
} from '../../models/import/signs.js';
import {BIT} from './filledColumns.js';
import {counted, question} from './refusals.js';

const ITEMS_NAMED = 10;

const runBackwards = ({positive, negative, total}) =>
  negative > positive && total < 0;

function settleNegate(sales, {given, remembered}) {
  if (given.negate !== undefined) {
    return given.negate;
  }
  if (remembered.negate) {
    const {positive, negative, total} = sales;
    if (runBackwards({positive: negative, negative: positive, total: -total})) {
      throw question(
        'negate',
        'Files with these headers had negative sales before, but the sales in this one are positive.',
      );
    }
    return true;
  }
  if (runBackwards(sales)) {
    throw question(
      'negate',
      `${sales.positive === 0 ? 'All' : 'Most'} of the sales in this file are negative. Some systems write them so.`,
    );
  }
  return false;
}

function settleCredits({positive, negative}, {given, remembered}) {
  const chosen = given.credits ?? remembered.credits;
  if (chosen || positive + negative === 0) {
    return chosen;
  }
  if (positive === negative) {
    throw question(
      'credits',
      `The sign of credits is unclear: as many add up to a positive amount (${positive}) as to a negative one.`,
    );
  }
  return positive > negative ? 'positive' : 'negative';
}

async function refuseBlankCosts(tx) {
  const items = await itemsSoldWithoutCost(tx, ITEMS_NAMED);
  if (items.length > 0) {
    const [{count}] = items;
    const names = items.map(item => item.code).join(', ');
    throw question(
      'blankCost',
      `The cost is blank on ${counted(count, 'item')} sold, which may mean zero or unknown: ${names}${count > items.length ? ', …' : '.'}`,
    );
  }
}

// Settles what only the whole file can show, or asks.
export async function settleSigns(tx, file) {
  const {given, remembered} = file;
  const signs = await countInvoiceSigns(tx);
  const negate = settleNegate(signs.sales, file);
  const credits = settleCredits(signs.credits, file);
  const blankCost = given.blankCost ?? remembered.blankCost;
  const hasCost = Boolean(
    file.filledColumns & BIT.cost ||
    (file.offeredColumns & BIT.cost && given.blankCost === 'zero'),
  );
  await defineSignedLines(tx, {
    turned: negate ? {amount: true, ...(await columnsSignedLikeSales(tx))} : {},
    turnCredits: credits === 'positive',
    blankCost: hasCost ? (blankCost ?? 'unknown') : 'none',
  });
  if (hasCost && file.hasBlankCost && !blankCost) {
    await refuseBlankCosts(tx);
  }
  return {negate, credits, blankCost, hasCost};
}
