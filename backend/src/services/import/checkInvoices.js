import {
  MAX_DAYS_MOVED,
  clashesWithStored,
  linesAtOdds,
} from '../../models/import/conflicts.js';
import {BIT, fieldsOf} from './filledColumns.js';
import {NAME_FOR_CODE} from './lineReader.js';
import {PROBLEMS_LISTED, badRows, quoted} from './refusals.js';

const YEARLY_ADVICE =
  'If invoice numbers start again each year, say so with --yearly-numbers.';

const inOtherYears = (a, b) => a.slice(0, 4) !== b.slice(0, 4);

export async function refuseLinesAtOdds(tx, {columns}) {
  const lines = await linesAtOdds(tx, PROBLEMS_LISTED);
  if (lines.length > 0) {
    const problems = lines.map(({row, number, field, value, expected}) => ({
      row,
      column: columns[field] ?? columns[NAME_FOR_CODE[field]] ?? field,
      value,
      reason: `differs from ${quoted(expected)} on an earlier line of invoice ${number}`,
    }));
    const spansYears = lines.some(
      line =>
        line.field === 'invoice_date' &&
        inOtherYears(line.value, line.expected),
    );
    throw badRows(problems, lines[0].count, spansYears ? YEARLY_ADVICE : '');
  }
}

function clashReason(clash) {
  if (clash.isOtherCustomer && !(clash.lostColumns & BIT.customer_id)) {
    return `is already stored for customer ${quoted(clash.storedCustomer)}, not ${quoted(clash.customer)}`;
  }
  return clash.isFarAway
    ? `is already stored with the date ${clash.storedDay}, over ${MAX_DAYS_MOVED} days from ${clash.day}`
    : `is already stored with ${fieldsOf(clash.lostColumns).join(', ')}, which this file lacks`;
}

export async function refuseClashes(tx, file, {hasCost}) {
  const {columns, given, offeredColumns} = file;
  // An empty cost column would make known costs unknown, as a missing one would.
  const losesCost = !hasCost && !given.blankCost;
  const clashes = await clashesWithStored(
    tx,
    {
      fileColumns: losesCost ? offeredColumns & ~BIT.cost : offeredColumns,
      replacePeriod: given.replacePeriod,
    },
    PROBLEMS_LISTED,
  );
  if (clashes.length > 0) {
    const problems = clashes.map(clash => ({
      row: clash.row,
      column: columns.invoice_number,
      value: clash.number,
      reason: clashReason(clash),
    }));
    const spansYears = clashes.some(clash =>
      inOtherYears(clash.day, clash.storedDay),
    );
    throw badRows(
      problems,
      clashes[0].count,
      `To overwrite stored invoices on purpose, give a period to replace (--replace-period FROM..TO) that covers them. ${spansYears ? YEARLY_ADVICE : ''}`,
    );
  }
}
