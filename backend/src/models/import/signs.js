// How many of the file's sales, and of its credits, add up to each sign.
export async function countInvoiceSigns(tx) {
  const rows = await tx.rows(`
    select type, count(*) filter (where amount > 0) as positive,
      count(*) filter (where amount < 0) as negative, sum(amount) as total
    from file_invoices where not is_void group by type`);
  const of = type =>
    rows.find(row => row.type === type) ?? {positive: 0, negative: 0, total: 0};
  return {sales: of('sale'), credits: of('credit')};
}

// The columns that are mostly negative where a sale's amount is.
export const columnsSignedLikeSales = tx =>
  tx.one(`
    select sum(sign(qty)) < 0 as qty, sum(sign(cost::numeric)) < 0 as cost,
      sum(sign(promo::numeric)) < 0 as promo
    from staged_lines where not is_credit and amount < 0`);

// The one place where signs are settled: the view signed_lines gives the staged
// lines as they will be stored. `turned` says which columns of sales to negate.
export function defineSignedLines(tx, {turned, turnCredits, blankCost}) {
  const factor = isTurned => (isTurned ? -1 : 1);
  const turn = column =>
    `${column} * case when is_credit then ${factor(turnCredits)}
       else ${factor(turned[column])} end as ${column}`;
  const signed = column =>
    `case when is_return then -abs(${column}) else ${column} end`;
  const costWhenBlank = {
    none: 'null',
    zero: '0',
    unknown: 'case when is_item_sold then null else 0 end',
  }[blankCost];
  return tx.exec(`
    create temp view signed_lines as
    select run, nth, line_no, item_ref, description, is_return, is_item_sold,
      ${signed('amount')} as net_amount, ${signed('promo')} as promo_amount,
      ${signed('qty')} as qty, cost is null as is_cost_blank,
      coalesce(${signed('cost')}, ${costWhenBlank}) as cost
    from (
      select *, has_item and amount > 0 and is_flagged is not true as is_item_sold,
        coalesce(is_flagged,
          has_item and amount <= 0 and (qty < 0 or (is_credit and qty <> 0)),
          false) as is_return
      from (
        select run, nth, line_no, item_ref, description, is_credit, has_item,
          is_flagged, ${['amount', 'promo', 'cost', 'qty'].map(turn).join(', ')}
        from staged_lines
      ) turned
    ) judged`);
}

// A view cannot be dropped on commit, as the tables are.
export const dropSignedLines = tx => tx.exec('drop view signed_lines');

export const itemsSoldWithoutCost = (tx, limit) =>
  tx.rows(
    `select min(code) as code, count(*) over () as count
     from signed_lines join staged_mentions on ref = item_ref
     where is_cost_blank and is_item_sold
     group by key order by min(run), key limit $1`,
    [limit],
  );

export const readFileTotals = tx =>
  tx.one(`
    select count(*) as "lineCount", coalesce(sum(net_amount), 0) as "netTotal",
      coalesce(-sum(net_amount) filter (where is_return), 0) as "returnsTotal",
      (select min(day) from file_invoices where not is_void) as "from",
      (select max(day) from file_invoices where not is_void) as "to"
    from signed_lines`);
