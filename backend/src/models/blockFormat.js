// A block's `records` are packed oldest first, each as its day of the month, its
// grain's fields and its amount, all big-endian. Its `costs` stand apart, so
// that a role can be denied them. Cents are doubles, which are exact up to
// 2^53, and an unknown cost is NaN.

// Coarsest first: a record for each invoice, or for each line. Read backwards,
// the lines' order is the drill-down's.
export const GRAINS = {
  invoice: {
    fields: {customer: 'customer_id', area: 'area_id', lineCount: 'count(*)'},
    ordering: 'group by day, invoice_id, customer_id, area_id order by day',
    total: sql => `sum(${sql})`,
  },
  line: {
    fields: {
      customer: 'customer_id',
      area: 'area_id',
      item: 'item_id',
      invoice: 'invoice_id',
      position: 'position',
    },
    ordering: 'order by day, invoice_id, position desc',
    total: sql => sql,
  },
};

export const coarsestGrainWith = fields =>
  Object.keys(GRAINS).find(grain =>
    fields.every(field => field in GRAINS[grain].fields),
  );

const INTEGER_BYTES = 4;
const AMOUNT_BYTES = 8;
const LONGEST_MONTH = 31;

// Packs `source`, which has the columns of invoices and lines, into one row.
export function packingSql(grain, amount, source) {
  const {fields, ordering, total} = GRAINS[grain];
  const integers = ["date_part('day', day)", ...Object.values(fields)];
  return `
    select string_agg(record, '') as records, string_agg(cost, '') as costs
    from (
      select ${integers.map(sql => `int4send(${sql}::int)`).join(' || ')}
          || float8send(${total(`${amount}::float8`)}) as record,
        float8send(${total("coalesce(cost::float8, 'NaN')")}) as cost
      from ${source} ${ordering}
    ) ordered`;
}

const viewOf = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function readIntegers(view, offset, stride) {
  const column = new Int32Array(view.byteLength / stride);
  for (let record = 0; record < column.length; record += 1) {
    column[record] = view.getInt32(record * stride + offset);
  }
  return column;
}

function readAmounts(view, offset, stride) {
  const column = new Float64Array(view.byteLength / stride);
  for (let record = 0; record < column.length; record += 1) {
    column[record] = view.getFloat64(record * stride + offset);
  }
  return column;
}

// dayEnds[d] is how many records fall on or before day d of the month.
function findDayEnds(dayOfMonth) {
  const dayEnds = new Int32Array(LONGEST_MONTH + 1);
  let record = 0;
  for (let day = 1; day <= LONGEST_MONTH; day += 1) {
    while (record < dayOfMonth.length && dayOfMonth[record] === day) {
      record += 1;
    }
    dayEnds[day] = record;
  }
  return dayEnds;
}

export function unpackRecords(grain, bytes) {
  const view = viewOf(bytes);
  const names = Object.keys(GRAINS[grain].fields);
  const amountOffset = (names.length + 1) * INTEGER_BYTES;
  const stride = amountOffset + AMOUNT_BYTES;
  const integersAt = index => readIntegers(view, index * INTEGER_BYTES, stride);
  return {
    dayEnds: findDayEnds(integersAt(0)),
    columns: Object.fromEntries(
      names.map((name, index) => [name, integersAt(index + 1)]),
    ),
    amounts: readAmounts(view, amountOffset, stride),
  };
}

export const unpackCosts = bytes => readAmounts(viewOf(bytes), 0, AMOUNT_BYTES);
