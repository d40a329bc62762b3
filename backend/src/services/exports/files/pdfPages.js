import {CELL_TYPES, cellText} from './cellTypes.js';
import {createSpeller, openTypeface} from './pdfFonts.js';
import {paginate, shareWidth, sum, wrap} from './pdfLayout.js';

// In points. The paper is A4.
const PAPER = [595, 842];
export const MARGIN = 36;
const CELL_PADDING = 4;
const FOOTER_HEIGHT = 14;
const LINE_SPACING = 1.35;
const MAX_BLOCK_LINES = 20;

const MISSING_LETTERS =
  'Letters that this PDF cannot print stand as their Unicode codes, in brackets. The spreadsheet has them as written.';

const regular = openTypeface('Regular');
const bold = openTypeface('SemiBold');

const STYLES = {
  title: {typeface: bold, size: 16},
  plain: {typeface: regular, size: 8.5},
  row: {typeface: regular, size: 8, padding: 3, isRuled: true},
  header: {typeface: bold, size: 8, padding: 4, isShaded: true},
  total: {typeface: bold, size: 8, padding: 3, isRuled: true},
};

const measurer =
  ({typeface, size}) =>
  text =>
    typeface.widthOf(text, size);

// A block is a run of lines side by side, one list of lines for each slot.
function toBlock(style, slots, lines) {
  const lineHeight = style.size * LINE_SPACING;
  const lineCount = Math.max(...lines.map(({length}) => length));
  const height = lineCount * lineHeight + 2 * (style.padding ?? 0);
  return {style, slots, lines, lineHeight, height};
}

// A row taller than a page would lose its end, so a tall one is split.
function* toBlocks(style, slots, texts, maxLines) {
  const lines = texts.map((text, index) =>
    wrap(text, slots[index].width, measurer(style)),
  );
  for (let at = 0; lines.some(({length}) => length > at); at += maxLines) {
    yield toBlock(
      style,
      slots,
      lines.map(all => all.slice(at, at + maxLines)),
    );
  }
}

function neededWidths(sections) {
  const needs = [];
  for (const [style, rows] of sections) {
    const measure = measurer(style);
    for (const row of rows) {
      row.forEach((text, index) => {
        needs[index] = Math.max(needs[index] ?? 0, measure(text));
      });
    }
  }
  return needs.map(need => Math.ceil(need) + 2 * CELL_PADDING + 1);
}

function columnSlots(columns, needs, available) {
  const isText = index => columns[index].type === 'text';
  const widths = shareWidth(needs, isText, available);
  return widths.map((width, index) => ({
    left: MARGIN + sum(widths.slice(0, index)) + CELL_PADDING,
    width: width - 2 * CELL_PADDING,
    isRightAligned: CELL_TYPES[columns[index].type].isNumber,
  }));
}

// Settles every line's place first, so that each page can say "of how many".
export function layOutPages(table) {
  const {columns} = table;
  const speller = createSpeller(regular);
  const {spell} = speller;
  const toTexts = row =>
    row.map((cell, index) => spell(cellText(cell, columns[index])));
  const sections = [
    [STYLES.header, [columns.map(({label}) => label)]],
    [STYLES.row, table.rows.map(toTexts)],
    [STYLES.total, table.totals.map(toTexts)],
  ];
  const needs = neededWidths(sections);
  const isUpright = sum(needs) <= PAPER[0] - 2 * MARGIN;
  const [width, height] = isUpright ? PAPER : [...PAPER].reverse();
  const available = width - 2 * MARGIN;
  const slots = columnSlots(columns, needs, available);
  const fullWidth = {left: MARGIN, width: available};
  const paragraphs = (style, texts) =>
    texts.flatMap(text => [...toBlocks(style, [fullWidth], [spell(text)], 1)]);
  const [header, ...body] = sections.flatMap(([style, rows]) =>
    rows.flatMap(texts => [...toBlocks(style, slots, texts, MAX_BLOCK_LINES)]),
  );
  const opening = [
    ...paragraphs(STYLES.title, [table.title]),
    ...paragraphs(STYLES.plain, [table.origin, ...table.facts, '']),
  ];
  const notes = [
    ...table.notes,
    ...(speller.hasReplaced ? [MISSING_LETTERS] : []),
  ];
  const closing = paragraphs(
    STYLES.plain,
    notes.flatMap(note => ['', note]),
  );
  const pages = paginate(
    {opening, repeated: header, blocks: [...body, ...closing]},
    height - 2 * MARGIN - FOOTER_HEIGHT,
  );
  const footerOf = pageNumber =>
    toBlock(
      STYLES.plain,
      [fullWidth, {...fullWidth, isRightAligned: true}],
      [[table.name], [`Page ${pageNumber} of ${pages.length}`]],
    );
  return {size: [width, height], pages, footerOf};
}
