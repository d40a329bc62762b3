const EXTRA_COLUMNS = {items: ', brand_id as "brand", unit'};

// Every row of a table of codes that the policies show.
export const readCodes = (tx, table) =>
  tx.rows(
    `select id, key, code, name ${EXTRA_COLUMNS[table] ?? ''}
     from ${table}`,
  );
