import {
  dropGoal,
  getGoalHistory,
  getGoalPlan,
  getGoals,
  postGoal,
  putGoal,
  putTeamGoals,
} from '../controllers/goals.js';
import {getPlacements, getRepQuarter, getTeam} from '../controllers/team.js';

export const teamRoutes = [
  {method: 'get', path: '/team', access: 'viewTeam', handle: getTeam},
  {
    method: 'get',
    path: '/team/:repCode',
    access: 'viewTeam',
    handle: getRepQuarter,
  },
  {
    method: 'get',
    path: '/team/:repCode/placements',
    access: 'viewTeam',
    handle: getPlacements,
  },
  {method: 'get', path: '/goals', access: 'viewTeam', handle: getGoals},
  {method: 'get', path: '/goals/plan', access: 'setGoals', handle: getGoalPlan},
  {
    method: 'get',
    path: '/goals/history',
    access: 'setGoals',
    handle: getGoalHistory,
  },
  {method: 'post', path: '/goals', access: 'setGoals', handle: postGoal},
  {method: 'put', path: '/goals', access: 'setGoals', handle: putTeamGoals},
  {method: 'put', path: '/goals/:id', access: 'setGoals', handle: putGoal},
  {method: 'delete', path: '/goals/:id', access: 'setGoals', handle: dropGoal},
];
