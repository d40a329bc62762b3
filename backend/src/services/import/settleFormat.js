import {numberReadings} from './cells/numbers.js';
import {cellText} from './cells/text.js';
import {question, quoted} from './refusals.js';

const FORMATS = {
  dateOrder: {
    fields: ['invoice_date'],
    readingsOf: (cell, dates) => dates.readings(cell),
    doubt: 'The dates read both with the day first and with the month first',
  },
  decimal: {
    fields: ['net_amount', 'qty', 'cost', 'unit_cost', 'promo_amount'],
    readingsOf: numberReadings,
    doubt:
      'The decimal mark is unclear: the numbers read both with and without thousands',
  },
};

// Settles a format by the first cell anywhere in the file that tells, or else as
// it was settled before for these headers, or else asks.
export async function settleFormat({format, text}, {layout, dates, row}) {
  const {table, headers, headerRow, columns, remembered} = layout;
  const {fields, readingsOf, doubt} = FORMATS[format.name];
  const indexes = fields
    .map(field => headers.indexOf(columns[field]))
    .filter(index => index >= 0);
  for await (const batch of table.batches()) {
    for (const {cells} of batch.filter(later => later.row > headerRow)) {
      for (const index of indexes) {
        format.learnFrom(
          readingsOf(cells[index], dates),
          cellText(cells[index]),
        );
        if (format.choice) {
          return;
        }
      }
    }
  }
  if (!remembered[format.name]) {
    throw question(
      format.name,
      `${doubt}, such as ${quoted(cellText(text))} on row ${row}.`,
    );
  }
  format.settle(
    remembered[format.name],
    'as earlier files with these headers had',
  );
}
