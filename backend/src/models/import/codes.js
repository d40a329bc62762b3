import {FILTER_DIMENSIONS, GROUPINGS} from '../../../../common/groupings.js';
import {createWorkTable} from './staging.js';

// Ids are counted here: a sequence would leave gaps after every refused file.
const nextIds = (table, order) =>
  `(select coalesce(max(id), 0) from ${table}) + row_number() over (order by ${order})`;

const addNewCodes = (tx, dimension, table) =>
  tx.query(
    `insert into ${table} (id, key, code)
     select ${nextIds(table, 'ref')}, key, code
     from (
       select distinct on (key) key, code, ref from staged_mentions
       where dimension = $1
         and not exists (select from ${table} where key = staged_mentions.key)
       order by key, ref
     ) first_spellings`,
    [dimension],
  );

const ALL_CODES = FILTER_DIMENSIONS.map(
  dimension =>
    `select '${dimension}' as dimension, key, id from ${GROUPINGS[dimension].table}`,
).join(' union all ');

const WORDING = 'dimension, subject_id, name, brand_id, unit';

// Stores the file's new codes and wordings, and lists in file_mentions the ids
// that each mention stands for. Mention 0 is "none".
export async function resolveMentions(tx) {
  for (const dimension of FILTER_DIMENSIONS) {
    await addNewCodes(tx, dimension, GROUPINGS[dimension].table);
  }
  await createWorkTable(
    tx,
    'file_wordings',
    `select mention.ref, mention.dimension, codes.id as subject_id, mention.name,
       coalesce(brands.id, 0) as brand_id, mention.unit
     from staged_mentions mention
     join (${ALL_CODES}) codes using (dimension, key)
     left join (select ref, key from staged_mentions where dimension = 'brand')
       brand on brand.ref = mention.brand_ref
     left join brands on brands.key = brand.key`,
  );
  await tx.exec(`
    insert into wordings (id, ${WORDING})
    select ${nextIds('wordings', 'min(ref)')}, ${WORDING}
    from file_wordings left join wordings using (${WORDING})
    where wordings.id is null and dimension in ('customer', 'rep', 'item')
    group by ${WORDING};
    analyze wordings`);
  await createWorkTable(
    tx,
    'file_mentions',
    `select ref, subject_id, coalesce(wordings.id, 0) as wording_id,
       name <> '' as is_named
     from file_wordings left join wordings using (${WORDING})
     union all select 0, 0, 0, false`,
  );
}
