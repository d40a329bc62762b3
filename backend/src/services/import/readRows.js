import {companyCurrency} from './cells/currency.js';
import {createDateReader} from './cells/dates.js';
import {Unsettled} from './cells/formats.js';
import {createNumberReader, numberReadings} from './cells/numbers.js';
import {cellText} from './cells/text.js';
import {trackHeadings} from './layout/headings.js';
import {MAX_PROBLEMS} from './limits.js';
import {createLineReader} from './lineReader.js';
import {otherRowSorter} from './otherRows.js';
import {PROBLEMS_LISTED, badRows} from './refusals.js';
import {settleFormat} from './settleFormat.js';
import {createTally} from './tally.js';

// Reads every row, gives each invoice line to `onLine`, and counts the others.
export async function readRows(
  layout,
  {given, currency: code, timeZone},
  {onLine, onProgress},
) {
  const currency = companyCurrency(code);
  const dates = createDateReader(given.dateOrder, timeZone);
  const numbers = createNumberReader(given.decimal, currency);
  const headings = trackHeadings(layout);
  const sortRow = otherRowSorter(layout, {headings, isDate: dates.readings});
  const {replacePeriod} = given;
  const readLine = createLineReader(layout, {
    dates,
    numbers,
    currency,
    headings,
    replacePeriod,
  });
  const amountAt = layout.headers.indexOf(layout.columns.net_amount);
  const tally = createTally();
  const skipped = {};
  const problems = [];
  let problemCount = 0;

  // A row of bare figures is a total only if it adds up.
  function isUnlabelledTotal({cells}) {
    const readings = numberReadings(cellText(cells[amountAt]));
    const values = readings?.byChoice
      ? Object.values(readings.byChoice)
      : [readings?.value];
    return values.some(plain => tally.isTotal(Math.round(plain * 100)));
  }

  function outcomeOf(row) {
    const kind = row.row < layout.headerRow ? 'title' : sortRow(row.cells);
    if (kind === 'figures') {
      return isUnlabelledTotal(row) ? {skip: 'total'} : readLine(row);
    }
    return kind ? {skip: kind} : readLine(row);
  }

  function take(row) {
    const {
      line,
      skip = line?.isVoid && 'void',
      problems: found,
    } = outcomeOf(row);
    if (skip) {
      skipped[skip] = (skipped[skip] ?? 0) + 1;
    }
    if (skip === 'total') {
      tally.closeGroup();
    }
    if (line) {
      tally.add(line);
      onLine(line);
    }
    if (found) {
      problems.push(...found.slice(0, PROBLEMS_LISTED - problems.length));
      problemCount += found.length;
    }
  }

  let bytesRead;
  for await (const batch of layout.table.batches(
    count => (bytesRead = count),
  )) {
    for (let index = 0; index < batch.length;) {
      const row = batch[index];
      try {
        if (row.row !== layout.headerRow) {
          take(row);
        }
        index += 1;
      } catch (error) {
        if (!(error instanceof Unsettled)) {
          throw error;
        }
        await settleFormat(error, {layout, dates, row: row.row});
      }
    }
    const rows = batch.at(-1)?.row;
    if (problemCount >= MAX_PROBLEMS) {
      throw badRows(problems, problemCount, `Reading stopped at row ${rows}.`);
    }
    if (rows) {
      onProgress({rows, bytesRead});
    }
  }
  if (problemCount > 0) {
    throw badRows(problems, problemCount);
  }
  tally.refuseRepeatedTotals(layout);
  return {
    skipped,
    formats: {dateOrder: dates.format.choice, decimal: numbers.format.choice},
  };
}
