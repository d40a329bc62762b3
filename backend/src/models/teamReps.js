export const findImportedReps = tx =>
  tx.rows('select id, code, name from reps where id <> 0');

export async function findRepCodesOnAccounts(tx) {
  const rows = await tx.rows('select rep_codes_on_accounts() as code');
  return rows.map(({code}) => code);
}
