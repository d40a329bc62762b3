import {HEADINGS_COLUMN} from '../../../../../common/importFields.js';
import {cellText} from '../cells/text.js';
import {quoted} from '../refusals.js';

// Reports grouped by customer or item name it only in a heading row, and close
// the group with "Total X" or "Total for X".
const TITLE_FIELDS = [
  [/\bby (customer|client)/i, 'customer_name'],
  [/\bby (item|product)/i, 'sku'],
  [/\bby (sales ?)?(rep|person)/i, 'rep_code'],
];

// QuickBooks Desktop groups items under their type, and adds their description.
const ITEM_TYPES =
  /^(inventory|parts|service|assembly|other charges|discounts)$/i;
const ITEM_DESCRIPTION = / \(.*\)( - Other)?$/;

export const filledTexts = cells => cells.map(cellText).filter(Boolean);

const closes = (label, heading) =>
  [`total ${heading}`, `total for ${heading}`, `${heading} total`].some(
    closing => closing.toLowerCase() === label.toLowerCase(),
  );

// The sample's first group: its heading, and whether that has a column to itself.
function firstGroup(body, headers) {
  const rows = body.map(({cells}) => ({cells, texts: filledTexts(cells)}));
  const start = rows.findIndex(({texts}) => texts.length === 1);
  const line =
    start >= 0 && rows.slice(start).find(({texts}) => texts.length > 2);
  if (!line) {
    return null;
  }
  const [heading] = rows[start].texts;
  const hasOwnColumn = !headers[rows[start].cells.findIndex(cellText)];
  const isClosed = rows.some(({texts}) => closes(texts[0] ?? '', heading));
  const isRepeated = line.texts.some(text => text.startsWith(heading));
  return (hasOwnColumn || isClosed) && !isRepeated
    ? {heading, hasOwnColumn}
    : null;
}

// Gives {field} when heading rows hold a field, or else a {problem} or a {note}.
export function interpretHeadings({titles, body, headers, columns, map}) {
  const group =
    !Object.values(columns).includes(HEADINGS_COLUMN) &&
    firstGroup(body, headers);
  if (!group) {
    return {};
  }
  const lacks = (...fields) =>
    fields.every(field => !columns[field] && !(field in map));
  const lacking = {
    customer_name: lacks('customer_id', 'customer_name'),
    sku: lacks('sku'),
    rep_code: lacks('rep_code', 'rep_name'),
  };
  const title = titles.flatMap(({cells}) => filledTexts(cells)).join(' ');
  const [, named] = TITLE_FIELDS.find(([pattern]) => pattern.test(title)) ?? [];
  if (named) {
    return lacking[named] ? {field: named} : {};
  }
  const such = `Heading rows such as ${quoted(group.heading)}`;
  const couldBeItem = lacking.sku && group.hasOwnColumn;
  if (lacking.customer_name && couldBeItem) {
    const message = `${such} could name the customer or the item. Give ${HEADINGS_COLUMN} as the column of customer_name or of sku.`;
    return {problem: {field: 'customer_name', message}};
  }
  if (lacking.customer_name || couldBeItem) {
    return {field: couldBeItem ? 'sku' : 'customer_name'};
  }
  return lacking.rep_code
    ? {
        note: `${such} were not used. If they name the rep, give ${HEADINGS_COLUMN} as the column of rep_code.`,
      }
    : {};
}

// Follows the headings, nested ones too, which it joins as "Parent:Child".
export function trackHeadings({columns, system}) {
  const areDesktopItems =
    columns.sku === HEADINGS_COLUMN && system === 'quickBooksDesktop';
  const open = [];

  function pathOf() {
    const names = open.map(heading => heading.text);
    const path = areDesktopItems
      ? names
          .filter((name, depth) => depth > 0 || !ITEM_TYPES.test(name))
          .map(name => name.replace(ITEM_DESCRIPTION, ''))
      : names;
    // A parent's own lines stand under "Parent - Other".
    return path
      .map(name => name.replace(/ - Other$/, ''))
      .filter(
        (name, depth, all) =>
          name !== all[depth - 1] && name !== 'Not Specified',
      )
      .join(':');
  }

  return {
    enter(cells) {
      const column = cells.findIndex(cellText);
      const indent = column * 100 + String(cells[column]).search(/\S/);
      while (
        open.at(-1)?.indent > indent ||
        (open.at(-1)?.indent === indent && open.at(-1).hasLines)
      ) {
        open.pop();
      }
      open.push({text: cellText(cells[column]), indent, hasLines: false});
    },
    // True when the label closes an open heading.
    leave(label) {
      const depth = open.findLastIndex(heading => closes(label, heading.text));
      if (depth >= 0) {
        open.length = depth;
      }
      return depth >= 0;
    },
    ofLine() {
      if (open.length > 0) {
        open.at(-1).hasLines = true;
      }
      return pathOf();
    },
  };
}
