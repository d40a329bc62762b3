import {can} from '../../../common/roles.js';

const HEADER_COLUMNS = `invoices.id as "invoiceId", number, type, day,
  customer_id as customer, invoices.rep_id as rep, area_id as area`;

const lineColumns = ({
  user,
}) => `line_no as "lineNo", item_id as item, description, qty,
  net_amount as "netAmount", promo_amount as "promoAmount",
  is_return as "isReturn" ${!user || can(user, 'viewCost') ? ', cost' : ''}`;

export const readInvoiceLines = (tx, invoiceId) =>
  tx.rows(
    `select ${HEADER_COLUMNS}, ${lineColumns(tx)}
     from invoices join lines on lines.invoice_id = invoices.id
     where invoices.id = $1 order by position`,
    [invoiceId],
  );

// `places` are {invoice, position}, and the lines come back in their order.
export const readLinesAt = (tx, places) =>
  tx.rows(
    `select ${HEADER_COLUMNS}, ${lineColumns(tx)}
     from unnest($1::int[], $2::int[]) with ordinality as wanted (invoice_id, position, rank)
     join lines using (invoice_id, position)
     join invoices on invoices.id = wanted.invoice_id
     order by rank`,
    [places.map(place => place.invoice), places.map(place => place.position)],
  );
