import {GROUPINGS} from '../../../common/groupings.js';

export const countPlacementsByRep = (tx, quarter) =>
  tx.rows(
    'select rep_id as "repId", count from placement_counts where quarter = $1',
    [quarter],
  );

export const countPlacementsByDay = (tx, {repId, from, to}) =>
  tx.rows(
    `select day as date, count(*) as total from placements
     where rep_id = $1 and day between $2 and $3 group by day`,
    [repId, from, to],
  );

// A selection is one rep's period, and the ids that a search matched, if any.
const SELECTED = `placements.rep_id = $1 and placements.day between $2 and $3
  and ($4::int[] is null or placements.customer_id = any ($4)
    or placements.item_id = any ($5::int[]))`;

const valuesOf = ({repId, from, to, customerIds = null, itemIds = null}) => [
  repId,
  from,
  to,
  customerIds,
  itemIds,
];

export const findPlacementGroups = (tx, selection, groupBy) =>
  tx.rows(
    `select id, code as key, coalesce(name, code) as label, count
     from (
       select ${groupBy}_id as id, count(*) from placements
       where ${SELECTED} group by 1
     ) groups join ${GROUPINGS[groupBy].table} using (id)`,
    valuesOf(selection),
  );

// In the order of `groupIds`, and newest first within each group.
export const findPlacements = (
  tx,
  selection,
  {groupBy, groupIds, offset, limit},
) =>
  tx.rows(
    `select day as "firstInvoiceDate", invoice_id::text as "invoiceId",
       (select number from invoices where id = invoice_id) as "invoiceNumber",
       customers.code as "customerId",
       coalesce(customers.name, customers.code) as "customerName",
       items.code as "itemId", coalesce(items.name, items.code) as description
     from placements
     join customers on customers.id = customer_id
     join items on items.id = item_id
     where ${SELECTED} and ${groupBy}_id = any ($6::int[])
     order by array_position($6, ${groupBy}_id), day desc,
       "customerName", description, customer_id, item_id
     offset $7 limit $8`,
    [...valuesOf(selection), groupIds, offset, limit],
  );
