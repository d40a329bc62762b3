import {foldCode} from '../../../common/codes.js';

const GOAL = `id, rep_code as "repCode", quarter,
  net_sales_target as "netSalesTarget", placements_target as "placementsTarget",
  set_by as "setBy", set_by_name as "setByName", updated_at as "updatedAt"`;

export const findGoals = (tx, {quarters, repCode}) =>
  tx.rows(
    `select ${GOAL} from goals
     where ($1::text[] is null or quarter = any ($1))
       and ($2::text is null or rep_key = $2)
     order by quarter desc, rep_key`,
    [quarters ?? null, repCode === undefined ? null : foldCode(repCode)],
  );

export const findGoal = (tx, id) =>
  tx.one(`select ${GOAL} from goals where id = $1`, [id]);

// `updated_at` moves with every change, also within one millisecond or when two
// servers' clocks differ, because a stale edit is told by it.
export const storeGoal = (tx, goal, at) =>
  tx.one(
    `insert into goals (id, rep_key, rep_code, quarter, net_sales_target,
       placements_target, set_by, set_by_name, updated_at)
     values (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9)
     on conflict (quarter, rep_key) do update set
       net_sales_target = $5, placements_target = $6, set_by = $7,
       set_by_name = $8,
       updated_at = greatest($9, goals.updated_at + interval '1 millisecond')
     returning ${GOAL}`,
    [
      goal.id ?? null,
      foldCode(goal.repCode),
      goal.repCode,
      goal.quarter,
      goal.netSalesTarget,
      goal.placementsTarget,
      tx.user.id,
      tx.user.name,
      at.toISOString(),
    ],
  );

export const removeGoal = (tx, id) =>
  tx.query('delete from goals where id = $1', [id]);

export const findGoalChanges = (tx, {repCode, quarter}) =>
  tx.rows('select * from goal_changes($1, $2)', [foldCode(repCode), quarter]);
