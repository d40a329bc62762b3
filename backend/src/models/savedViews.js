import {foldCode} from '../../../common/codes.js';

// The policy keeps every statement here to the caller's own views.
const VIEW = `id, owner_id as "ownerId", name, metric, groupings,
  period_spec as "periodSpec", filters,
  created_at as "createdAt", updated_at as "updatedAt"`;

// Null for whatever the view leaves out.
const toParams = ({name, metric, groupings, periodSpec, filters}, at) =>
  [
    name,
    name && foldCode(name),
    metric,
    groupings,
    JSON.stringify(periodSpec),
    JSON.stringify(filters),
    at,
  ].map(value => value ?? null);

export const findViews = tx => tx.rows(`select ${VIEW} from saved_views`);

export const insertView = (tx, view, at) =>
  tx.one(
    `insert into saved_views (name, name_key, metric, groupings, period_spec,
       filters, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7, $7)
     returning ${VIEW}`,
    toParams(view, at),
  );

export const updateView = (tx, id, edit, at) =>
  tx.one(
    `update saved_views set
       name = coalesce($1, name), name_key = coalesce($2, name_key),
       metric = coalesce($3, metric), groupings = coalesce($4, groupings),
       period_spec = coalesce($5, period_spec), filters = coalesce($6, filters),
       updated_at = $7
     where id = $8
     returning ${VIEW}`,
    [...toParams(edit, at), id],
  );

export const removeView = (tx, id) =>
  tx.one('delete from saved_views where id = $1 returning id', [id]);
