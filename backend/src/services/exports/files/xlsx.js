import {buffer} from 'node:stream/consumers';
import {writeXlsxStream} from 'hucre/xlsx';
import {CELL_TYPES, cellText, storedCell} from './cellTypes.js';

// In characters.
const MIN_WIDTH = 10;
const MAX_WIDTH = 50;
const MARGIN = 3;

const BOLD = {font: {name: 'Calibri', size: 11, bold: true}};
const HEADER = {
  ...BOLD,
  fill: {type: 'pattern', pattern: 'solid', fgColor: {rgb: 'E5F2FF'}},
};

// The writer leaves two things unescaped: text that reads as one of the
// format's own escapes, and the two characters that XML forbids outright.
const escaped = cell =>
  typeof cell === 'string'
    ? cell.replace(
        /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi,
        letter => `_x${letter.charCodeAt(0).toString(16).padStart(4, '0')}_`,
      )
    : cell;

function widthOf(column, index, rows) {
  const longest = rows.reduce(
    (most, row) => Math.max(most, cellText(row[index], column).length),
    column.label.length,
  );
  return Math.min(Math.max(longest + MARGIN, MIN_WIDTH), MAX_WIDTH);
}

function cellStyle({type}) {
  const {numFmt, isNumber} = CELL_TYPES[type];
  return {numFmt, alignment: {horizontal: isNumber ? 'right' : 'left'}};
}

export function writeXlsx({
  title,
  origin,
  facts,
  columns,
  rows,
  totals,
  notes,
}) {
  const everyRow = [...rows, ...totals];
  const sheetColumns = columns.map((column, index) => ({
    width: widthOf(column, index, everyRow),
  }));

  // The streaming writer styles only by column, and reads a column's style as
  // it takes each row. So each section restyles the columns before its rows.
  function* section(styleOf, sectionRows, toCell = cell => cell) {
    columns.forEach((column, index) => {
      sheetColumns[index].style = styleOf(column);
    });
    for (const row of sectionRows) {
      yield row.map((cell, index) => escaped(toCell(cell, columns[index])));
    }
  }
  const lines = (texts, style) =>
    section(
      () => style,
      texts.map(text => [text]),
    );
  const cells = (sectionRows, style, toCell) =>
    section(column => ({...cellStyle(column), ...style}), sectionRows, toCell);

  const heading = [origin, ...facts];
  function* sheetRows() {
    yield* lines([title], BOLD);
    yield* lines(heading);
    yield* cells([columns.map(({label}) => label)], HEADER);
    yield* cells(rows, {}, storedCell);
    // A blank row keeps the totals out of a sort or a filter of the rows.
    yield [];
    yield* cells(totals, BOLD, storedCell);
    yield* lines(notes);
  }

  return buffer(
    writeXlsxStream(sheetRows(), {
      name: 'Sales',
      columns: sheetColumns,
      freezePane: {rows: heading.length + 2},
    }),
  );
}
