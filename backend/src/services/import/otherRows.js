import {cellText} from './cells/text.js';
import {filledTexts} from './layout/headings.js';

const TOTAL =
  '((sub|grand|report|invoice)[ -]?)?totals?|sum|(gesamt|zwischen)?summe|gesamt';
const BARE_TOTAL = new RegExp(`^(${TOTAL})( for .*)?:?$`, 'i');
const NAMED_TOTAL = new RegExp(`^(${TOTAL})\\b|\\b(${TOTAL}):?$`, 'i');
const INVOICE_NUMBER = /^\S*\d\S*$/;

// Tells the rows of a report that are no invoice lines. Any row that may hold an
// amount of its own is left to be read, or refused, as a line.
export function otherRowSorter({headers, columns}, {headings, isDate}) {
  const [numberAt, dateAt, amountAt] = [
    'invoice_number',
    'invoice_date',
    'net_amount',
  ].map(field => headers.indexOf(columns[field]));
  const isUnsplit = text =>
    /\d/.test(text) &&
    [',', ';', '\t', '|'].some(
      sign => text.split(sign).length >= headers.length,
    );

  function sortLoneCell(cells, text) {
    if (headings.leave(text) || BARE_TOTAL.test(text)) {
      return 'total';
    }
    if (isUnsplit(text)) {
      return null;
    }
    headings.enter(cells);
    return 'heading';
  }

  // The reason to skip a row, or null for a line.
  return cells => {
    const number = cellText(cells[numberAt]);
    const hasDate = isDate(cells[dateAt]);
    if (number && hasDate && !BARE_TOTAL.test(number)) {
      return null;
    }
    const texts = filledTexts(cells);
    const amount = cellText(cells[amountAt]);
    if (texts.length === 0) {
      return 'empty';
    }
    if (texts.length === 1 && !amount) {
      return sortLoneCell(cells, texts[0]);
    }
    if (number === headers[numberAt] && amount === headers[amountAt]) {
      return 'header';
    }
    const isLikeLine = hasDate || INVOICE_NUMBER.test(number);
    const label = texts.find(text =>
      (isLikeLine ? BARE_TOTAL : NAMED_TOTAL).test(text),
    );
    if (label) {
      headings.leave(label);
      return 'total';
    }
    if (INVOICE_NUMBER.test(number)) {
      return null;
    }
    const hasFigures = amount && texts.some(text => /\d/.test(text));
    if (!hasFigures) {
      return hasDate && texts.length > 2 ? null : 'heading';
    }
    return texts.some(text => /\p{L}{4}/u.test(text)) || hasDate
      ? null
      : 'figures';
  };
}
