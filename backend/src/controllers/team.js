import {quarterOf} from '../../../common/quarters.js';
import {
  placementsQuery,
  repQuery,
  teamQuery,
} from '../../../common/schemas/team.js';
import {validated} from '../errors.js';
import {buildTeam} from '../services/team/overview.js';
import {listPlacements} from '../services/team/placements.js';
import {buildRepQuarter} from '../services/team/repQuarter.js';

// Without a quarter, each call is about the running one.
const answerWith = (schema, service) => async (req, res) => {
  const today = req.context.today();
  const query = {
    quarter: quarterOf(today),
    ...validated(schema, {...req.query, ...req.params}),
    today,
  };
  res.json(await req.scoped(tx => service(tx, query)));
};

export const getTeam = answerWith(teamQuery, buildTeam);
export const getRepQuarter = answerWith(repQuery, buildRepQuarter);
export const getPlacements = answerWith(placementsQuery, listPlacements);
