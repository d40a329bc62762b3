import {noteTouchedInvoices} from '../salesChanges.js';
import {createWorkTable} from './staging.js';

const HEADER = [
  'day',
  'customer_id',
  'rep_id',
  'area_id',
  'customer_wording_id',
  'rep_wording_id',
  'filled_columns',
];

const LINE = [
  'line_no',
  'item_id',
  'item_wording_id',
  'is_return',
  'net_amount',
  'promo_amount',
  'cost',
  'qty',
  'description',
];

const columnsOf = (table, columns) =>
  columns.map(column => `${table}.${column}`).join(', ');

// The file's lines of the invoices in `ids`, a table of (invoice, id, …).
const fileLinesOf = ids => `
  select runs.*, lines_before + nth as position,
    coalesce(line_no, lines_before + nth) as line_no,
    item.subject_id as item_id, item.wording_id as item_wording_id,
    is_return, net_amount, promo_amount, cost, qty, description
  from signed_lines
  join (
    select run, lines_before, ids.* from file_runs join ${ids} ids using (invoice)
  ) runs using (run)
  join file_mentions item on item.ref = item_ref`;

// Lists in file_matches the stored invoice that each of the file's stands for.
// A void that names no type stands for a sale, or else for a credit that the
// file does not bring itself.
export function matchStoredInvoices(tx, {yearlyNumbers}) {
  const sameYear = `extract(year from stored.day) = extract(year from file.day)`;
  return createWorkTable(
    tx,
    'file_matches',
    `select distinct on (invoice) invoice, stored.id, is_void
     from file_invoices file
     join invoices stored on stored.key = file.key
       and file.type in (stored.type, 'any') ${yearlyNumbers ? `and ${sameYear}` : ''}
     where file.type <> 'any' or stored.type = 'sale'
       or file.key not in (select key from file_invoices where type = 'credit')
     order by invoice, stored.type desc, ${sameYear} desc, abs(stored.day - file.day)`,
  );
}

// Lists what the file would do, in replaced_invoices and removed_invoices.
export async function planChanges(tx, {replacePeriod}) {
  await createWorkTable(
    tx,
    'replaced_invoices',
    `select invoice, id from file_matches
     where not is_void and id in (
       select id from file_matches
       join file_invoices file using (invoice) join invoices stored using (id)
       where (${columnsOf('file', HEADER)}) <> (${columnsOf('stored', HEADER)})
       union all
       select coalesce(file.id, stored.invoice_id)
       from (${fileLinesOf('(select invoice, id from file_matches)')}) file
       full join (
         select lines.* from file_matches join lines on invoice_id = id
       ) stored on (stored.invoice_id, stored.position) = (file.id, file.position)
       where (${columnsOf('file', LINE)}) is distinct from (${columnsOf('stored', LINE)})
     )`,
  );
  await createWorkTable(
    tx,
    'removed_invoices',
    `select id from file_matches where is_void
     union
     select id from invoices where day between $1::date and $2::date
       and not exists (select from file_matches where id = invoices.id)`,
    [replacePeriod?.from ?? null, replacePeriod?.to ?? null],
  );
  return tx.one(`
    select live - known as added, replaced, known - replaced as unchanged,
      (select count(*) from removed_invoices) as removed,
      (select coalesce(sum(net_amount), 0)
       from removed_invoices join lines on invoice_id = id) as "removedTotal"
    from (select count(*) from file_invoices where not is_void) a (live),
      (select count(*) from file_matches where not is_void) b (known),
      (select count(*) from replaced_invoices) c (replaced)`);
}

export const OUTGOING_IDS =
  'select id from replaced_invoices union all select id from removed_invoices';

// Carries out planChanges, and lists what it stored in stored_invoices.
export async function storeInvoices(tx) {
  await noteTouchedInvoices(tx, OUTGOING_IDS);
  await createWorkTable(
    tx,
    'stored_invoices',
    `select coalesce(id, nextval(
         (select pg_get_serial_sequence('invoices', 'id')::regclass)))::int as id,
       invoice, type, key, number, ${HEADER}
     from (
       select file.*, replaced_invoices.id
       from file_invoices file
       left join file_matches using (invoice)
       left join replaced_invoices using (invoice)
       where not file.is_void
         and (file_matches.id is null or replaced_invoices.id is not null)
       order by day, number, type
     ) in_order`,
  );
  // An invoice's lines are read together, and most files already have them so.
  const isScattered = await tx.one(
    'select from file_invoices where is_split limit 1',
  );
  await tx.exec(`
    delete from lines where invoice_id in (${OUTGOING_IDS});
    delete from invoices where id in (${OUTGOING_IDS});
    insert into invoices (id, type, key, number, ${HEADER})
    select id, type, key, number, ${HEADER} from stored_invoices;
    insert into lines (invoice_id, position, rep_id, ${LINE})
    select id, position, rep_id, ${LINE}
    from (${fileLinesOf('(select invoice, id, rep_id from stored_invoices)')}) file
    ${isScattered ? 'order by id, position' : ''}`);
  await noteTouchedInvoices(tx, 'select id from stored_invoices');
}
