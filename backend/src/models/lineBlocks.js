import {monthNumber} from '../../../common/days.js';
import {
  COST_SQL,
  RECORD_ORDER_SQL,
  recordSql,
  unpackCosts,
  unpackRecords,
} from './blockFormat.js';

// Which lines each of the metrics' line sets holds, and what it sums.
const LINE_SETS = {
  all: {where: 'true', amount: 'net_amount'},
  returns: {where: 'is_return', amount: 'net_amount'},
  promotions: {where: 'promo_amount <> 0', amount: 'promo_amount'},
};

const eachSet = toSql =>
  Object.entries(LINE_SETS)
    .map(([name, set]) => toSql(name, set))
    .join(', ');

const PACKED_SETS_SQL = eachSet(
  (name, {where, amount}) => `
    string_agg(${recordSql(amount)}, '') filter (where ${where}) as ${name}_records,
    string_agg(${COST_SQL}, '') filter (where ${where}) as ${name}_costs`,
);

const ROW_PER_SET_SQL = eachSet(
  name => `('${name}', ${name}_records, ${name}_costs)`,
);

export const rebuildTouchedBlocks = tx =>
  tx.exec(`
    create temp table touched_months on commit drop as
    select distinct rep_id, date_trunc('month', day::timestamp)::date as month
    from touched_invoices;

    delete from line_blocks using touched_months
    where line_blocks.rep_id = touched_months.rep_id
      and line_blocks.month = touched_months.month;

    insert into line_blocks (line_set, month, rep_id, records, costs)
    select line_set, month, rep_id, records, costs
    from touched_months,
      lateral (
        select ${PACKED_SETS_SQL}
        from (
          select * from invoices join lines on lines.invoice_id = invoices.id
          where invoices.rep_id = touched_months.rep_id
            and day >= month and day < (month + interval '1 month')::date
          order by ${RECORD_ORDER_SQL}
        ) ordered_lines
      ) packed,
      lateral (values ${ROW_PER_SET_SQL}) sets (line_set, records, costs)
    where records is not null`);

// What names the caller's view of the sales: the data's version, and the reps
// that the policies show.
const VIEWPOINT_SQL = `(select version from sales_status)
  || array(select id from reps order by id)::text`;

export const readViewpoint = async tx =>
  (await tx.one(`select ${VIEWPOINT_SQL} as viewpoint`)).viewpoint;

// The policy decides which blocks a request sums. Naming `costs` makes the
// database refuse a role without that privilege, even for blocks in memory.
export const listBlocks = (tx, {lineSet, months, withCosts}) =>
  tx.one(
    `select ${VIEWPOINT_SQL} as viewpoint, coalesce(json_agg(id), '[]') as ids
     from line_blocks
     where line_set = $1 and month = any ($2::date[])
       ${withCosts ? 'and costs is not null' : ''}`,
    [lineSet, months.map(month => `${month}-01`)],
  );

const readColumn = (tx, column, ids) =>
  tx.rows(
    `select id, month, rep_id, encode(${column}, 'hex') as packed
     from line_blocks where id = any ($1::bigint[])`,
    [ids],
  );

export const readBlocks = async (tx, ids) =>
  (await readColumn(tx, 'records', ids)).map(row => [
    row.id,
    {
      month: monthNumber(row.month),
      rep: row.rep_id,
      ...unpackRecords(Buffer.from(row.packed, 'hex')),
    },
  ]);

export const readBlockCosts = async (tx, ids) =>
  (await readColumn(tx, 'costs', ids)).map(row => [
    row.id,
    unpackCosts(Buffer.from(row.packed, 'hex')),
  ]);
