const RELATIONS = `
  select relname as name, relrowsecurity, reloptions
  from pg_class join pg_namespace on pg_namespace.oid = relnamespace
  where relkind in ('r', 'p', 'v', 'm', 'f')
    and nspname !~ '^(pg_|information_schema$)'`;

export const relationNames = async db =>
  (await db.ownerRows(RELATIONS)).map(({name}) => name).sort();

// Tables with no row-level security, and views that would read past it. The
// migration library makes schema_version, on which nobody is granted anything.
export const unguardedRelations = async db =>
  (
    await db.ownerRows(`
      select name from (${RELATIONS}) relations
      where not relrowsecurity
        and not coalesce('security_invoker=true' = any (reloptions), false)
        and name <> 'schema_version'`)
  ).map(({name}) => name);

// The columns on which the transaction's role holds the privilege.
export const grantedColumns = async (tx, table, privilege) =>
  (
    await tx.rows(
      `select quote_ident(attname) as name from pg_attribute
       where attrelid = $1::text::regclass and attnum > 0 and not attisdropped
         and has_column_privilege(attrelid, attnum, $2)`,
      [table, privilege],
    )
  ).map(({name}) => name);

// Functions that run with their owner's rights, and so past the policies.
export const definerFunctions = db =>
  db.ownerRows(`
    select proname as name, proconfig as settings
    from pg_proc where prosecdef and pronamespace = 'public'::regnamespace
    order by proname`);
