export const MAX_DAYS_MOVED = 60;

// Lines that contradict the earlier lines of their own invoice.
export function linesAtOdds(tx, limit) {
  const firstFilled = column =>
    `first_value(${column}) over (partition by invoice order by ${column} = 0, run)`;
  const code = (table, id) => `(select code from ${table} where id = ${id})`;
  const differing = (field, table, column) =>
    `('${field}', ${column} not in (0, first_${column}),
      ${code(table, column)}, ${code(table, `first_${column}`)})`;
  return tx.rows(
    `select first_row as "row", number, field, value, expected,
       count(*) over () as count
     from (
       select *, first_value(day) over in_order as first_day,
         first_value(is_void) over in_order as first_is_void,
         ${firstFilled('customer_id')} as first_customer_id,
         ${firstFilled('rep_id')} as first_rep_id,
         ${firstFilled('area_id')} as first_area_id
       from file_runs
       where invoice in (select invoice from file_invoices where is_split)
       window in_order as (partition by invoice order by run)
     ) runs,
     lateral (values
       ('invoice_date', day <> first_day, day::text, first_day::text),
       ('status', is_void <> first_is_void,
         case when is_void then 'voided' else 'not voided' end,
         case when first_is_void then 'voided' else 'not voided' end),
       ${differing('customer_id', 'customers', 'customer_id')},
       ${differing('rep_code', 'reps', 'rep_id')},
       ${differing('area_code', 'areas', 'area_id')}
     ) checks (field, differs, value, expected)
     where (day, is_void, customer_id, rep_id, area_id) <>
         (first_day, first_is_void, first_customer_id, first_rep_id, first_area_id)
       and differs
     order by first_row limit $1`,
    [limit],
  );
}

// The file's invoices that would overwrite a stored one by accident.
export const clashesWithStored = (tx, {fileColumns, replacePeriod}, limit) =>
  tx.rows(
    `select clashes.*, file.code as customer, stored.code as "storedCustomer",
       count(*) over () as count
     from (
       select file.first_row as "row", file.number, file.day,
         stored.day as "storedDay", file.customer_id,
         stored.customer_id as stored_customer_id,
         file.customer_id <> stored.customer_id and stored.customer_id <> 0
           and not (file.is_void and file.customer_id = 0) as "isOtherCustomer",
         abs(file.day - stored.day) > ${MAX_DAYS_MOVED} as "isFarAway",
         case when file.is_void then 0 else stored.filled_columns & ~$1::int end
           as "lostColumns"
       from file_matches
       join file_invoices file using (invoice)
       join invoices stored using (id)
       where (stored.day between $2::date and $3::date) is not true
     ) clashes
     join customers file on file.id = customer_id
     join customers stored on stored.id = stored_customer_id
     where "isOtherCustomer" or "isFarAway" or "lostColumns" <> 0
     order by "row" limit $4`,
    [
      fileColumns,
      replacePeriod?.from ?? null,
      replacePeriod?.to ?? null,
      limit,
    ],
  );
