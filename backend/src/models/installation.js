export async function hasAccounts(db) {
  const rows = await db.ownerRows('select from users limit 1');
  return rows.length > 0;
}
