import {monthNumber} from '../../../common/days.js';
import {GRAINS, packingSql, unpackCosts, unpackRecords} from './blockFormat.js';

// Which lines each of the metrics' line sets holds, and what it sums.
const LINE_SETS = {
  all: {where: 'true', amount: 'net_amount'},
  returns: {where: 'is_return', amount: 'net_amount'},
  promotions: {where: 'promo_amount <> 0', amount: 'promo_amount'},
};

const BLOCKS_OF_MONTH_SQL = Object.entries(LINE_SETS)
  .flatMap(([lineSet, {where, amount}]) =>
    Object.keys(GRAINS).map(
      grain => `
        select '${lineSet}' as line_set, '${grain}' as grain, records, costs
        from (${packingSql(grain, amount, `month_lines where ${where}`)}) packed`,
    ),
  )
  .join(' union all ');

export const rebuildTouchedBlocks = tx =>
  tx.exec(`
    create temp table touched_months on commit drop as
    select distinct rep_id, date_trunc('month', day::timestamp)::date as month
    from touched_invoices;

    delete from line_blocks using touched_months
    where line_blocks.rep_id = touched_months.rep_id
      and line_blocks.month = touched_months.month;

    insert into line_blocks (line_set, grain, month, rep_id, records, costs)
    select line_set, grain, month, rep_id, records, costs
    from touched_months, lateral (
      with month_lines as materialized (
        select day, invoice_id, position, customer_id, area_id, item_id,
          is_return, net_amount, promo_amount, cost
        from invoices join lines on lines.invoice_id = invoices.id
        where invoices.rep_id = touched_months.rep_id
          and day >= month and day < (month + interval '1 month')::date
      )
      ${BLOCKS_OF_MONTH_SQL}
    ) blocks
    where records is not null`);

// What names the caller's view of the sales: the data's version, and the reps
// that the policies show.
const VIEWPOINT_SQL = `(select version from sales_status)
  || array(select id from reps order by id)::text`;

export const readViewpoint = async tx =>
  (await tx.one(`select ${VIEWPOINT_SQL} as viewpoint`)).viewpoint;

// The policy decides which blocks a request sums. Naming `costs`, without the
// work of reading it, makes the database refuse a role that lacks the privilege,
// even for blocks in memory.
export function listBlocks(tx, {lineSet, grain, months, withCosts}) {
  const firstDays = months.map(month => `${month}-01`).sort();
  return tx.one(
    `select ${VIEWPOINT_SQL} as viewpoint, coalesce(json_agg(id), '[]') as ids
     from line_blocks
     where line_set = $1 and grain = $2 and month between $3 and $4
       and month = any ($5::date[]) ${withCosts ? 'and (true or costs is null)' : ''}`,
    [lineSet, grain, firstDays[0], firstDays.at(-1), firstDays],
  );
}

const readColumn = (tx, column, ids) =>
  tx.rows(
    `select id, grain, month, rep_id, encode(${column}, 'hex') as packed
     from line_blocks where id = any ($1::bigint[])`,
    [ids],
  );

export const readBlocks = async (tx, ids) =>
  (await readColumn(tx, 'records', ids)).map(row => {
    const bytes = Buffer.from(row.packed, 'hex');
    const {dayEnds, columns, amounts} = unpackRecords(row.grain, bytes);
    const month = monthNumber(row.month);
    return [row.id, {month, rep: row.rep_id, dayEnds, columns, amounts}];
  });

export const readBlockCosts = async (tx, ids) =>
  (await readColumn(tx, 'costs', ids)).map(row => [
    row.id,
    unpackCosts(Buffer.from(row.packed, 'hex')),
  ]);
