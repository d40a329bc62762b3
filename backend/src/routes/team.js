import * as goals from '../controllers/goals.js';
import * as team from '../controllers/team.js';
import {routesFor} from './routesFor.js';

export const teamRoutes = [
  ...routesFor('viewTeam', [
    ['get', '/team', team.getTeam],
    ['get', '/team/:repCode', team.getRepQuarter],
    ['get', '/team/:repCode/placements', team.getPlacements],
    ['get', '/goals', goals.getGoals],
  ]),
  ...routesFor('setGoals', [
    ['get', '/goals/plan', goals.getGoalPlan],
    ['get', '/goals/history', goals.getGoalHistory],
    ['post', '/goals', goals.postGoal],
    ['put', '/goals', goals.putTeamGoals],
    ['put', '/goals/:id', goals.putGoal],
    ['delete', '/goals/:id', goals.dropGoal],
  ]),
];
