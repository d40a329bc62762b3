import {
  goalEdit,
  goalPlanQuery,
  goalRemoval,
  goalsQuery,
  newGoal,
  repQuarter,
  teamGoals,
} from '../../../common/schemas/team.js';
import {validated} from '../errors.js';
import {buildGoalPlan} from '../services/team/goalPlan.js';
import {
  createGoal,
  deleteGoal,
  editGoal,
  listGoalChanges,
  listGoals,
  setTeamGoals,
} from '../services/team/goals.js';

const writing = (req, work) =>
  req.scoped(tx => work(tx, req.context.now()), {readOnly: false});

export async function getGoals(req, res) {
  const query = validated(goalsQuery, req.query);
  res.json({goals: await req.scoped(tx => listGoals(tx, query))});
}

export async function getGoalPlan(req, res) {
  const query = validated(goalPlanQuery, req.query);
  res.json(await req.scoped(tx => buildGoalPlan(tx, query)));
}

export async function getGoalHistory(req, res) {
  const query = validated(repQuarter, req.query);
  res.json({changes: await req.scoped(tx => listGoalChanges(tx, query))});
}

export async function postGoal(req, res) {
  const goal = validated(newGoal, req.body);
  res
    .status(201)
    .json(await writing(req, (tx, at) => createGoal(tx, goal, at)));
}

export async function putGoal(req, res) {
  const edit = validated(goalEdit, req.body);
  res.json(
    await writing(req, (tx, at) => editGoal(tx, req.params.id, edit, at)),
  );
}

export async function putTeamGoals(req, res) {
  const input = validated(teamGoals, req.body);
  res.json({
    goals: await writing(req, (tx, at) => setTeamGoals(tx, input, at)),
  });
}

export async function dropGoal(req, res) {
  const query = validated(goalRemoval, req.query);
  await writing(req, (tx, at) => deleteGoal(tx, req.params.id, query, at));
  res.status(204).end();
}
