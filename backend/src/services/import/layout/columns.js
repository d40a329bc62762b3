import {createHash} from 'node:crypto';
import {
  HEADINGS_COLUMN,
  IMPORT_FIELDS,
} from '../../../../../common/importFields.js';
import {cellText} from '../cells/text.js';
import {squashed} from '../cells/words.js';
import {quoted} from '../refusals.js';
import {
  HEADER_RANKS,
  LIKELY_UNIT_PRICE,
  LINE_TOTAL,
  SYSTEMS,
  UNIT_PRICE,
} from './headerNames.js';

const LONGEST_HEADER = 200;

// A repeated header gets a number, so that each column can be named.
function headersOf(cells) {
  const seen = new Map();
  return cells.map(cell => {
    const text = cellText(cell)
      .replace(/[\s\0]+/g, ' ')
      .slice(0, LONGEST_HEADER);
    seen.set(text, (seen.get(text) ?? 0) + 1);
    return {
      text,
      name: text && seen.get(text) > 1 ? `${text} (${seen.get(text)})` : text,
    };
  });
}

// "Amount (USD)" and "Cost (LCY)" lose their currency, unless it is foreign.
const headerWord = (text, currency) =>
  squashed(
    text
      .replace(new RegExp(`(\\b|_)(in )?(${currency}|LCY)\\b`, 'i'), '')
      .replaceAll('#', 'no')
      .replaceAll('%', 'percent'),
  );

const listed = names => names.map(quoted).join(', ');

function matchByName(headers, columns, problems) {
  const isFree = header => !Object.values(columns).includes(header.name);
  // Beside a line's total, a plain "Total" is the whole invoice's.
  const hasLineTotal = headers.some(header => LINE_TOTAL.test(header.word));
  const usable = headers.filter(
    header => !(hasLineTotal && header.word === 'total'),
  );
  for (const [field, pattern] of HEADER_RANKS.flat()) {
    const found =
      field in columns
        ? []
        : usable.filter(header => pattern.test(header.word) && isFree(header));
    if (found.length > 0) {
      columns[field] = found[0].name;
    }
    if (found.length > 1) {
      problems.push({
        field,
        message: `Several columns could be ${field}: ${listed(found.map(header => header.name))}.`,
      });
    }
  }
}

function matchAsMapped(headers, map, currency, problems) {
  const columns = {};
  for (const [field, wanted] of Object.entries(map)) {
    const header =
      headers.find(({name}) => name === wanted) ??
      headers.find(
        ({name}) => headerWord(name, currency) === headerWord(wanted, currency),
      );
    if (
      wanted === '' ||
      (wanted === HEADINGS_COLUMN && !IMPORT_FIELDS[field].required)
    ) {
      columns[field] = wanted;
    } else if (!header) {
      problems.push({
        field,
        message: `There is no column ${quoted(wanted)} for ${field}.`,
      });
    } else if (
      ['net_amount', 'cost'].includes(field) &&
      UNIT_PRICE.test(header.word)
    ) {
      problems.push({
        field,
        message: `${quoted(header.name)} is for one unit, and ${field} is the line's total.${field === 'cost' ? ' Map it to unit_cost instead.' : ''}`,
      });
    } else {
      columns[field] = header.name;
    }
  }
  return columns;
}

function missingProblem(field, headers) {
  const price =
    field === 'net_amount' &&
    headers.find(({word}) => LIKELY_UNIT_PRICE.test(word));
  return {
    field,
    message: `No column was recognised as ${field}${price ? `: ${quoted(price.name)} is a unit price, not a line total` : ''}. The headers are ${listed(headers.map(header => header.name))}.`,
  };
}

// Reads a row as the header. `columns` gives each field's header, and
// `problems` what keeps the file from being read with them.
export function matchColumns(cells, {given, choicesByHeaders, currency}) {
  const all = headersOf(cells);
  const headers = all
    .filter(header => header.name)
    .map(header => ({...header, word: headerWord(header.text, currency)}));
  const words = headers.map(header => header.word);
  const headersKey = createHash('sha256')
    .update(words.toSorted().join())
    .digest('hex');
  const remembered = choicesByHeaders[headersKey] ?? {};
  const system = Object.keys(SYSTEMS).find(name =>
    SYSTEMS[name].every(word => words.includes(word)),
  );
  const retaken = Object.values(given.map).filter(Boolean);
  const map = {
    ...Object.fromEntries(
      Object.entries(remembered.map ?? {}).filter(
        ([, name]) => !retaken.includes(name),
      ),
    ),
    ...given.map,
  };
  const problems = [];
  const columns = matchAsMapped(headers, map, currency, problems);
  if (system === 'businessCentral') {
    columns.sku ??= headers.find(header => header.word === 'no').name;
  }
  matchByName(headers, columns, problems);
  if (columns.cost || !columns.qty) {
    delete columns.unit_cost;
  }
  for (const [field, {required}] of Object.entries(IMPORT_FIELDS)) {
    if (required && !columns[field]) {
      problems.push(missingProblem(field, headers));
    }
  }
  const matched = Object.keys(IMPORT_FIELDS).filter(field => columns[field]);
  return {
    headers: all.map(header => header.name),
    columns: Object.fromEntries(matched.map(field => [field, columns[field]])),
    headersKey,
    remembered,
    map,
    system,
    problems,
  };
}
