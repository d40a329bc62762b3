import {GROUPINGS} from '../../../../../common/groupings.js';
import {filterLabels} from '../../options.js';

// A table is {facts, columns, rows, totals, notes}, whatever the file's
// format. A column is {label, type}, with a type of files/cellTypes.js,
// and a cell is a value of that type, a word, or null for a blank.

export const UNKNOWN = '—';

// A spreadsheet's cell holds only so much text.
const MAX_NAMED_FILTER_KEYS = 50;

export const column = (label, type = 'text') => ({label, type});

export const spanText = ({from, to}) => `${from} to ${to}`;

export const sumOf = (records, field) =>
  records.reduce((sum, record) => sum + record[field], 0);

// Names can repeat, so a grouping that has them shows its codes too.
const hasNames = grouping => ['customer', 'item', 'rep'].includes(grouping);

export function groupingColumns(grouping) {
  const {label} = GROUPINGS[grouping];
  return hasNames(grouping)
    ? [column(label), column(`${label} code`)]
    : [column(label)];
}

export const groupingCells = (grouping, key, label) =>
  hasNames(grouping) ? [label, key] : [label];

// Its label stands in the first column, and its figures in the last ones.
export const totalRow = (columns, label, figures) => [
  label,
  ...Array(columns.length - figures.length - 1).fill(null),
  ...figures,
];

function listText(labels) {
  const more = labels.length - MAX_NAMED_FILTER_KEYS;
  const named = labels.slice(0, MAX_NAMED_FILTER_KEYS).join(', ');
  return more > 0 ? `${named} and ${more} more` : named;
}

export async function filterFacts(tx, filters) {
  const facts = Object.entries(await filterLabels(tx, filters)).map(
    ([name, labels]) => `${GROUPINGS[name].label}: ${listText(labels)}`,
  );
  return facts.length > 0 ? facts : ['Filters: none'];
}
