import {foldCode} from '../../../../common/codes.js';
import {takeLock} from '../../database/locks.js';
import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import {
  findGoal,
  findGoalChanges,
  findGoals,
  removeGoal,
  storeGoal,
} from '../../models/goals.js';
import {ownRecord} from '../ownRecords.js';
import {byRepKey, readRep, readRoster, requireRepInScope} from './roster.js';

// Goals change rarely, so one lock keeps every check true until its write.
const lockGoals = tx => takeLock(tx, 'goals');

const targetsOf = goal =>
  goal && {
    netSalesTarget: goal.netSalesTarget,
    placementsTarget: goal.placementsTarget,
  };

const isStale = (current, updatedAt) =>
  updatedAt !== undefined && updatedAt !== (current?.updatedAt ?? null);

const staleError = (whose, details) =>
  new UserError(
    `The goal of ${whose} was changed while you were editing. Nothing was saved.`,
    {status: 409, code: 'stale_goal', ...details},
  );

function actionOf(before, after) {
  if (!before) {
    return 'goal_created';
  }
  return after ? 'goal_changed' : 'goal_deleted';
}

// The one way a goal changes. Either side is null where there is no goal.
async function replaceGoal(tx, before, after, at) {
  if (JSON.stringify(targetsOf(before)) === JSON.stringify(targetsOf(after))) {
    return before;
  }
  const {repCode, quarter} = before ?? after;
  await recordAudit(tx, {
    action: actionOf(before, after),
    subject: `${repCode} ${quarter}`,
    details: {
      repKey: foldCode(repCode),
      quarter,
      before: targetsOf(before),
      after: targetsOf(after),
    },
    at,
  });
  if (after) {
    return storeGoal(tx, after, at);
  }
  await removeGoal(tx, before.id);
  return null;
}

async function goalToChange(tx, id, updatedAt) {
  await lockGoals(tx);
  const goal = await ownRecord(id, () => findGoal(tx, id));
  if (isStale(goal, updatedAt)) {
    throw staleError(goal.repCode, {current: goal});
  }
  return goal;
}

export async function createGoal(tx, goal, at) {
  await lockGoals(tx);
  const {repCode} = await readRep(tx, goal.repCode);
  const [current] = await findGoals(tx, {quarters: [goal.quarter], repCode});
  if (current) {
    throw new UserError(`${repCode} already has a goal for ${goal.quarter}.`, {
      status: 409,
      code: 'goal_exists',
      current,
    });
  }
  return replaceGoal(tx, null, {...goal, repCode}, at);
}

export async function editGoal(tx, id, {updatedAt, ...edit}, at) {
  const current = await goalToChange(tx, id, updatedAt);
  const edited = {...current, ...edit};
  if (
    edited.quarter === current.quarter &&
    foldCode(edited.repCode) === foldCode(current.repCode)
  ) {
    return replaceGoal(tx, current, edited, at);
  }
  // Moved to another rep or quarter, it leaves one history and enters another.
  await replaceGoal(tx, current, null, at);
  return createGoal(tx, edited, at);
}

export async function deleteGoal(tx, id, {updatedAt}, at) {
  await replaceGoal(tx, await goalToChange(tx, id, updatedAt), null, at);
}

// All or nothing. Reps who are not listed keep their goals.
export async function setTeamGoals(tx, {quarter, goals}, at) {
  await lockGoals(tx);
  const roster = await readRoster(tx);
  const stored = byRepKey(await findGoals(tx, {quarters: [quarter]}));
  const changes = goals.map(({repCode, updatedAt, ...targets}) => {
    requireRepInScope(tx.user, repCode);
    const key = foldCode(repCode);
    const current = stored.get(key) ?? null;
    return {...roster.get(key), current, updatedAt, targets};
  });
  const stale = changes.filter(({current, updatedAt}) =>
    isStale(current, updatedAt),
  );
  if (stale.length > 0) {
    throw staleError(stale.map(({name}) => name).join(', '), {
      conflicts: stale.map(({repCode, current}) => ({repCode, current})),
    });
  }
  for (const {repCode, current, targets} of changes) {
    const goal = targets.netSalesTarget && {repCode, quarter, ...targets};
    await replaceGoal(tx, current, goal, at);
  }
  return findGoals(tx, {quarters: [quarter]});
}

export function listGoals(tx, {quarter, repCode}) {
  if (repCode) {
    requireRepInScope(tx.user, repCode);
  }
  return findGoals(tx, {quarters: quarter && [quarter], repCode});
}

export function listGoalChanges(tx, query) {
  requireRepInScope(tx.user, query.repCode);
  return findGoalChanges(tx, query);
}
