// The company's first and newest invoice dates, and the newest in scope.
export const readSalesStatus = tx =>
  tx.one(`
    select first_invoice_date as "firstInvoiceDate",
      latest_invoice_date as "latestInvoiceDate",
      refreshed_at as "refreshedAt", source,
      (select max((select max(day) from invoices where rep_id = reps.id))
       from reps) as "latestVisibleInvoiceDate"
    from sales_status`);

// Changes with every change to the sales.
export const readSalesVersion = async tx =>
  (await tx.one('select version from sales_status')).version;
