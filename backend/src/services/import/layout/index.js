import {HEADINGS_COLUMN} from '../../../../../common/importFields.js';
import {SAMPLE_ROWS} from '../limits.js';
import {quoted, refusal} from '../refusals.js';
import {matchColumns} from './columns.js';
import {filledTexts, interpretHeadings} from './headings.js';

const ENOUGH_FIELDS = 3;
const MOST_COLUMNS = 1000;

const fieldCount = layout =>
  Object.values(layout.columns).filter(name => name !== HEADINGS_COLUMN).length;

// The first of the best.
const best = (candidates, worth) =>
  candidates.reduce((a, b) => (worth(b) > worth(a) ? b : a), candidates[0]);

// The header is the row that names the most fields, or failing that the first of
// the fullest, so that its words can be offered for mapping.
function layoutOf(table, request) {
  const rows = [];
  for (const {row, cells} of table.sample) {
    const width = filledTexts(cells).length;
    if (width > 1 && cells.length <= MOST_COLUMNS) {
      rows.push({
        ...matchColumns(cells, request),
        table,
        headerRow: row,
        width,
      });
      if (rows.at(-1).problems.length === 0) {
        break;
      }
    }
  }
  const layout = best(rows, row =>
    fieldCount(row) > 1 ? fieldCount(row) * MOST_COLUMNS : row.width,
  );
  return (
    layout && {
      ...layout,
      titles: table.sample.filter(({row}) => row < layout.headerRow),
      body: table.sample.filter(({row}) => row > layout.headerRow),
    }
  );
}

function refuseRivalSheets(layouts) {
  const sheets = layouts
    .filter(layout => layout.table.sheet && layout.problems.length === 0)
    .map(layout => layout.table.sheet);
  if (sheets.length > 1) {
    throw refusal(
      `Several sheets hold invoice lines: ${sheets.map(quoted).join(', ')}.`,
      {
        question: {
          choice: 'sheet',
          label: 'Sheet',
          answers: sheets.map(name => ({
            value: name,
            label: name,
            flag: `--sheet ${JSON.stringify(name)}`,
          })),
        },
      },
    );
  }
}

function scoreOf(layout) {
  const fitting = layout.body.filter(
    ({cells}) => cells.length === layout.headers.length,
  );
  const isUsable = layout.problems.length === 0;
  return (
    (Number(isUsable) * MOST_COLUMNS + fieldCount(layout)) * MOST_COLUMNS +
    layout.width / MOST_COLUMNS +
    fitting.length / SAMPLE_ROWS
  );
}

// What a screen needs to offer another mapping.
export const mappingOf = ({headers, columns}) => ({
  headers: headers.filter(Boolean),
  columns,
});

export const mappingRefusal = (layout, {field, message}) =>
  refusal(message, {...mappingOf(layout), unclearField: field});

// Picks the table, its header row and the column of each field.
export function findLayout(tables, request) {
  const layouts = tables.map(table => layoutOf(table, request)).filter(Boolean);
  refuseRivalSheets(layouts);
  const layout = best(layouts, scoreOf);
  if (!layout || (layout.width < ENOUGH_FIELDS && fieldCount(layout) === 0)) {
    throw refusal(
      `No header row was found in the first ${SAMPLE_ROWS} rows. The file needs columns for invoice_number, invoice_date and net_amount, separated by commas, semicolons, tabs or bars.`,
    );
  }
  const {field, problem, note} = interpretHeadings(layout);
  const [firstProblem = problem] = layout.problems;
  if (firstProblem) {
    throw mappingRefusal(layout, firstProblem);
  }
  return {
    ...layout,
    columns: {...layout.columns, ...(field && {[field]: HEADINGS_COLUMN})},
    notes: note ? [note] : [],
  };
}
