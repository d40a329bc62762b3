export async function hasAccounts(db) {
  const rows = await db.ownerRows('select from users limit 1');
  return rows.length > 0;
}

// Whatever else the database holds is about an account or an invoice.
export async function isEmpty(tx) {
  const rows = await tx.rows(
    '(select from users limit 1) union all (select from invoices limit 1)',
  );
  return rows.length === 0;
}

export const blockNewData = tx =>
  tx.exec('lock table invoices, users in share mode');

export const countContents = tx =>
  tx.one(`select (select count(*) from users) as accounts,
    (select count(*) from invoices) as invoices`);
