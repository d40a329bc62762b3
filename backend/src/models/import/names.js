import {GROUPINGS} from '../../../../common/groupings.js';
import {OUTGOING_IDS} from './invoices.js';
import {createWorkTable} from './staging.js';

// Where each dimension's wordings are used, and what they say: each column
// with the value that a wording holds, and the table shows, for a blank.
const NAME = {name: {blank: "''", shown: 'null'}};
const WORDED = {
  customer: {
    source: 'id, customer_id, customer_wording_id from invoices',
    says: NAME,
  },
  rep: {source: 'id, rep_id, rep_wording_id from invoices', says: NAME},
  item: {
    source: 'invoice_id, item_id, item_wording_id from lines',
    says: {...NAME, unit: NAME.name, brand_id: {blank: '0', shown: '0'}},
  },
};

const usesOf = dimension =>
  `(select ${WORDED[dimension].source}) uses (invoice_id, subject_id, wording_id)`;

// Call it before invoices are replaced or removed.
export const noteOutgoingWordings = tx =>
  createWorkTable(
    tx,
    'outgoing_uses',
    Object.keys(WORDED)
      .map(
        dimension =>
          `select '${dimension}' as dimension, invoice_id, subject_id
           from ${usesOf(dimension)} where invoice_id in (${OUTGOING_IDS})`,
      )
      .join(' union '),
  );

// Only a subject with several wordings needs its invoices read. Wordings that
// no invoice uses any more are dropped on the way.
async function rankRivalWordings(tx, dimension) {
  const rivals = `${dimension}_rivals`;
  await createWorkTable(
    tx,
    rivals,
    `select subject_id from wordings
     where dimension = '${dimension}' and subject_id in (
       select subject_id from file_wordings where dimension = '${dimension}'
       union all
       select subject_id from outgoing_uses where dimension = '${dimension}')
     group by subject_id having count(*) > 1`,
  );
  await createWorkTable(
    tx,
    `${dimension}_recency`,
    `select wording_id as id,
       max((day - date '1900-01-01' + 1000000)::text || number || ' ' || type)
         as recency
     from ${usesOf(dimension)} join invoices on invoices.id = invoice_id
     where subject_id in (select subject_id from ${rivals})
       and exists (select from ${rivals})
     group by wording_id`,
  );
  await tx.exec(`
    delete from wordings
    where dimension = '${dimension}'
      and subject_id in (select subject_id from ${rivals})
      and not exists (select from ${dimension}_recency where id = wordings.id)`);
}

// The newest invoice that fills a column gives it. When none does, the stored
// value stays, unless it may have come from an invoice that has lost the subject.
function applyNewestWordings(tx, dimension) {
  const {table} = GROUPINGS[dimension];
  const says = Object.entries(WORDED[dimension].says);
  const newest = says.map(
    ([column, {blank}]) =>
      `(array_agg(${column} order by recency desc, ${column} desc)
         filter (where ${column} <> ${blank}))[1] as ${column}`,
  );
  const columns = says.map(([column]) => `${table}.${column}`);
  const values = says.map(
    ([column, {shown}]) =>
      `coalesce(newest.${column},
         case when has_lost then ${shown} else ${table}.${column} end)`,
  );
  return tx.exec(`
    with losers as (
      select invoice_id, subject_id from outgoing_uses where dimension = '${dimension}'
      except
      select invoice_id, subject_id from ${usesOf(dimension)}
      where invoice_id in (select id from replaced_invoices)
    ), newest as (
      select subject_id, subject_id in (select subject_id from losers) as has_lost,
        ${newest}
      from wordings left join ${dimension}_recency using (id)
      where dimension = '${dimension}' and subject_id in (
        select subject_id from file_wordings where dimension = '${dimension}'
        union all select subject_id from losers)
      group by subject_id
    )
    update ${table} set (${says.map(([column]) => column)}) = row(${values})
    from newest
    where id = subject_id and row(${columns}) is distinct from row(${values})`);
}

const refreshCustomerHomes = tx =>
  tx.exec(`
    update customers set (rep_id, area_id, last_invoice_date) =
      (coalesce(newest.rep_id, 0), coalesce(newest.area_id, 0), newest.day)
    from (select distinct customer_id from touched_invoices) touched
    left join lateral (
      select rep_id, area_id, day from invoices
      where customer_id = touched.customer_id
      order by day desc, number desc, type desc limit 1
    ) newest on true
    where id = touched.customer_id and id <> 0`);

// Works from the stored invoices alone, so that the order in which they were
// imported makes no difference.
export async function refreshNames(tx) {
  for (const dimension of Object.keys(WORDED)) {
    await rankRivalWordings(tx, dimension);
    await applyNewestWordings(tx, dimension);
  }
  await refreshCustomerHomes(tx);
}

// What only removed invoices said must not come back with the next invoice.
// Call it once the tables say who invoiced what. A rep stays on Team, by name.
export async function forgetUninvoiced(tx) {
  for (const dimension of ['customer', 'item']) {
    const {table} = GROUPINGS[dimension];
    const blanks = Object.entries(WORDED[dimension].says).map(
      ([column, {shown}]) => `${column} = ${shown}`,
    );
    await tx.exec(`
      with forgotten as (
        delete from wordings
        where dimension = '${dimension}' and subject_id in (
          select id from ${table} where id <> 0 and rep_ids = '{}')
        returning subject_id
      )
      update ${table} set ${blanks} where id in (select subject_id from forgotten)`);
  }
}
