const PAST_IMPORTS_SHOWN = 100;

export const recordImport = (tx, {source, importedAt, user, summary}) =>
  tx.one(
    `insert into imports (source, imported_at, imported_by, summary)
     values ($1, $2, $3, $4) returning id`,
    [source, importedAt, user?.id ?? null, JSON.stringify(summary)],
  );

export async function listImports(db) {
  const rows = await db.ownerRows(
    `select imports.id, source, imported_at as "importedAt",
       users.name as "importedBy", summary
     from imports left join users on users.id = imported_by
     order by imports.id desc limit ${PAST_IMPORTS_SHOWN}`,
  );
  return rows.map(({summary, ...past}) => ({...summary, ...past}));
}

// The remembered choices, by the key of the headers that they are for.
export async function readRememberedChoices(db) {
  const rows = await db.ownerRows('select * from import_choices');
  return Object.fromEntries(rows.map(row => [row.headers_key, row.choices]));
}

export const rememberChoices = (tx, headersKey, choices) =>
  tx.query(
    `insert into import_choices values ($1, $2)
     on conflict (headers_key) do update set choices = excluded.choices`,
    [headersKey, JSON.stringify(choices)],
  );
