import {PLACEMENT_MONTHS} from '../../../common/goals.js';

const WINDOW = `interval '${PLACEMENT_MONTHS} months'`;

// A changed invoice can make or undo its customer's placements from its own day
// until a year later. The extra day is for 29 February, which looks back to the 28th.
const SPANS = `
  select customer_id, min(day) as first_day,
    (max(day) + ${WINDOW})::date + 1 as last_day
  from touched_invoices where customer_id <> 0
  group by customer_id`;

// "offset 0" keeps the planner on the index of each invoice's lines.
const PURCHASES = `
  select invoices.day, item_id, invoices.rep_id, invoices.id as invoice_id,
    lag(invoices.day) over (
      partition by item_id order by invoices.day, invoices.number
    ) as bought_before
  from invoices, lateral (
    select item_id from lines
    where invoice_id = invoices.id and item_id <> 0 and qty > 0 and not is_return
    offset 0
  ) bought
  where invoices.customer_id = span.customer_id and invoices.type = 'sale'
    and invoices.day between (span.first_day - ${WINDOW})::date and span.last_day`;

const DERIVED = `
  select day, item_id, rep_id, invoice_id, true as is_due
  from (${PURCHASES}) purchases
  where day >= span.first_day
    and (bought_before is null or bought_before < day - ${WINDOW})`;

const STORED = `
  select day, item_id, rep_id, invoice_id, true as is_stored
  from placements
  where customer_id = span.customer_id
    and day between span.first_day and span.last_day`;

// Works one customer at a time, so that every sort is small, and writes only
// what differs. Runs as the owner: an earlier purchase counts from any rep.
export const derivePlacements = tx =>
  tx.exec(`
    create temp table placement_changes as
    select span.customer_id, changes.*
    from (${SPANS}) span, lateral (
      select * from (${DERIVED}) derived
      full join (${STORED}) stored using (day, item_id, rep_id, invoice_id)
      where is_due is null or is_stored is null
      offset 0
    ) changes;

    analyze placement_changes;

    delete from placements using placement_changes changes
    where changes.is_stored
      and (placements.customer_id, placements.day, placements.item_id)
        = (changes.customer_id, changes.day, changes.item_id);

    -- In this order a rep's quarter lies on neighbouring pages.
    insert into placements (customer_id, day, item_id, rep_id, invoice_id)
    select customer_id, day, item_id, rep_id, invoice_id
    from placement_changes where is_due order by rep_id, day;

    insert into placement_counts (quarter, rep_id, count)
    select to_char(day, 'YYYY-"Q"Q'), rep_id, sum(change)
    from (
      select day, rep_id, count(is_due) - count(is_stored) as change
      from placement_changes group by day, rep_id
    ) by_day
    group by 1, 2
    on conflict (quarter, rep_id) do update
      set count = placement_counts.count + excluded.count;

    drop table placement_changes;
    analyze placements`);
