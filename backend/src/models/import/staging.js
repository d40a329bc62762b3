// A file waits in these tables until it is known to be right. A run is a
// stretch of adjacent lines of one invoice, and a `ref` points at a mention:
// one way in which the file wrote a customer, rep, area, brand or item.
const STAGED_TABLES = {
  mentions: `ref int, dimension text, key text collate "C", code text,
    name text, brand_ref int, unit text`,
  runs: `run int, first_row int, type text, is_void boolean,
    key text collate "C", number text collate "C", day date, customer_ref int,
    rep_ref int, area_ref int, line_count int, amount bigint,
    filled_columns int`,
  lines: `run int, nth int, line_no int, item_ref int, is_credit boolean,
    has_item boolean, is_flagged boolean, amount bigint, promo bigint,
    cost bigint, qty numeric, description text`,
};

export const STAGED_PARTS = Object.keys(STAGED_TABLES);

export async function createWorkTable(tx, name, select, params) {
  await tx.query(
    `create temp table ${name} on commit drop as ${select}`,
    params,
  );
  await tx.exec(`analyze ${name}`);
}

// `chunksOf(part)` gives that part's rows as COPY text.
export async function loadStagedFile(tx, chunksOf) {
  for (const [part, columns] of Object.entries(STAGED_TABLES)) {
    await tx.exec(
      `create temp table staged_${part} (${columns}) on commit drop`,
    );
    await tx.copyIn(`staged_${part}`, chunksOf(part));
    await tx.exec(`analyze staged_${part}`);
  }
}

// Gathers runs into file_invoices, each known by its first run. A blank
// customer, rep or area takes the one on the invoice's other lines.
export async function gatherInvoices(tx, {yearlyNumbers}) {
  const identity = `key, type = 'credit'${yearlyNumbers ? ', extract(year from day)::int' : ''}`;
  await createWorkTable(
    tx,
    'file_runs',
    `select staged_runs.*, min(run) over earlier as invoice,
       (sum(line_count) over earlier - line_count)::int as lines_before,
       customer.subject_id as customer_id, rep.subject_id as rep_id,
       area.subject_id as area_id,
       customer.wording_id as customer_wording_id,
       rep.wording_id as rep_wording_id,
       customer.is_named::int as customer_named, rep.is_named::int as rep_named
     from staged_runs
     join file_mentions customer on customer.ref = customer_ref
     join file_mentions rep on rep.ref = rep_ref
     join file_mentions area on area.ref = area_ref
     window earlier as (partition by ${identity} order by run)`,
  );
  await createWorkTable(
    tx,
    'file_invoices',
    `select invoice, min(first_row) as first_row, min(type) as type,
       bool_or(is_void) as is_void, min(key) as key, min(number) as number,
       min(day) as day, max(customer_id) as customer_id, max(rep_id) as rep_id,
       max(area_id) as area_id, sum(amount)::bigint as amount,
       (max(array[customer_named, customer_wording_id]))[2] as customer_wording_id,
       (max(array[rep_named, rep_wording_id]))[2] as rep_wording_id,
       bit_or(filled_columns) as filled_columns, count(*) > 1 as is_split
     from file_runs group by invoice`,
  );
}
