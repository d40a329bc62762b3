import {takeLock} from '../database/locks.js';
import {rebuildTouchedBlocks} from './lineBlocks.js';
import {derivePlacements} from './placements.js';

// Whatever changes invoices does so between beginSalesChange and
// finishSalesChange, in one owner's transaction, and notes what it touches.
export async function beginSalesChange(tx) {
  await takeLock(tx, 'sales');
  await tx.exec(`
    set local work_mem = '128MB';
    create temp table touched_invoices (day date, rep_id int, customer_id int)
      on commit drop`);
}

// Call it before invoices are changed or removed, and after they are stored.
export const noteTouchedInvoices = (tx, idsSql) =>
  tx.exec(`
    insert into touched_invoices
    select day, rep_id, customer_id from invoices where id in (${idsSql})`);

// The (id, rep_id) pairs of who invoiced what. Brands follow items.
const INVOICED_BY = {
  customers: 'select customer_id, rep_id from invoices',
  areas: 'select area_id, rep_id from invoices',
  items: 'select item_id, rep_id from lines',
  brands: 'select brand_id, unnest(rep_ids) from items',
};

async function refreshWhoInvoicedWhat(tx) {
  for (const [table, pairsSql] of Object.entries(INVOICED_BY)) {
    await tx.exec(`
      with invoiced as (
        select id, array_agg(rep_id order by rep_id) as rep_ids
        from (select distinct * from (${pairsSql}) pairs) pairs (id, rep_id)
        group by id
      )
      update ${table} set rep_ids = coalesce(invoiced.rep_ids, '{}')
      from ${table} stored left join invoiced using (id)
      where ${table}.id = stored.id
        and stored.rep_ids <> coalesce(invoiced.rep_ids, '{}')`);
  }
}

export async function finishSalesChange(tx, {source, refreshedAt}) {
  await tx.exec(`analyze touched_invoices, invoices, lines, customers, items`);
  await rebuildTouchedBlocks(tx);
  await derivePlacements(tx);
  await refreshWhoInvoicedWhat(tx);
  await tx.query(
    `update sales_status set
       version = gen_random_uuid(), source = $1, refreshed_at = $2,
       (first_invoice_date, latest_invoice_date) =
         (select min(day), max(day) from invoices)`,
    [source, refreshedAt],
  );
}
