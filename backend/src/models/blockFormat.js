// A block's `records` are its lines, oldest first, each as these big-endian
// fields. Its `costs` stand apart, so that a role can be denied them. Cents are
// doubles, which are exact up to 2^53, and an unknown cost is NaN.
const INTEGER_FIELDS = {
  dayOfMonth: "date_part('day', day)::int",
  invoice: 'invoice_id',
  position: 'position',
  customer: 'customer_id',
  item: 'item_id',
  area: 'area_id',
};

const FIELD_NAMES = Object.keys(INTEGER_FIELDS);
const AMOUNT_OFFSET = FIELD_NAMES.length * 4;
const RECORD_BYTES = AMOUNT_OFFSET + 8;
const LONGEST_MONTH = 31;

// Read backwards, this is the drill-down's order.
export const RECORD_ORDER_SQL = 'day, invoice_id, position desc';

export const recordSql = amountSql =>
  [
    ...Object.values(INTEGER_FIELDS).map(sql => `int4send(${sql})`),
    `float8send(${amountSql})`,
  ].join(' || ');

export const COST_SQL = "float8send(coalesce(cost::float8, 'NaN'))";

const viewOf = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function readColumn(column, view, offset, stride) {
  const isAmount = column instanceof Float64Array;
  for (let line = 0; line < column.length; line += 1) {
    const at = line * stride + offset;
    column[line] = isAmount ? view.getFloat64(at) : view.getInt32(at);
  }
  return column;
}

// dayEnds[d] is how many lines fall on or before day d of the month.
function findDayEnds(dayOfMonth) {
  const dayEnds = new Int32Array(LONGEST_MONTH + 1);
  let line = 0;
  for (let day = 1; day <= LONGEST_MONTH; day += 1) {
    while (line < dayOfMonth.length && dayOfMonth[line] === day) {
      line += 1;
    }
    dayEnds[day] = line;
  }
  return dayEnds;
}

export function unpackRecords(bytes) {
  const view = viewOf(bytes);
  const count = bytes.length / RECORD_BYTES;
  const {dayOfMonth, ...columns} = Object.fromEntries(
    FIELD_NAMES.map((name, index) => [
      name,
      readColumn(new Int32Array(count), view, index * 4, RECORD_BYTES),
    ]),
  );
  const amounts = new Float64Array(count);
  readColumn(amounts, view, AMOUNT_OFFSET, RECORD_BYTES);
  return {columns, amounts, dayEnds: findDayEnds(dayOfMonth)};
}

export const unpackCosts = bytes =>
  readColumn(new Float64Array(bytes.length / 8), viewOf(bytes), 0, 8);
