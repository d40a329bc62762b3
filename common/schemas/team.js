import Joi from 'joi';
import {foldCode} from '../codes.js';
import {MAX_GOAL_CENTS, MAX_PLACEMENTS_TARGET} from '../goals.js';
import {code, ignoring, quarter} from './fields.js';

const MAX_GOALS_AT_ONCE = 1000;

export const PLACEMENT_GROUPINGS = ['customer', 'item'];
export const GOAL_BASES = ['lastQuarterGoal', 'lastYearSales'];

export const netSalesTarget = Joi.number()
  .integer()
  .greater(0)
  .max(MAX_GOAL_CENTS);

export const placementsTarget = Joi.number()
  .integer()
  .min(0)
  .max(MAX_PLACEMENTS_TARGET)
  .allow(null)
  .default(null);

export const raisePercent = Joi.number().greater(-100).max(1000);

// The `updatedAt` of the goal that a change is based on.
const basedOn = Joi.string().isoDate();

export const teamQuery = Joi.object({quarter: quarter.empty('')});

export const repQuery = teamQuery.keys({repCode: code.required()});

export const placementsQuery = repQuery.keys({
  groupBy: Joi.string()
    .valid(...PLACEMENT_GROUPINGS)
    .default('customer'),
  q: code.allow('').default(''),
  cursor: Joi.number().integer().min(0).empty('').default(0),
});

export const goalsQuery = teamQuery.keys({repCode: code.empty('')});

export const repQuarter = Joi.object({
  repCode: code.required(),
  quarter: quarter.required(),
});

export const goalPlanQuery = Joi.object({
  quarter: quarter.required(),
  basis: Joi.string().valid(...GOAL_BASES),
  percent: raisePercent.default(0),
});

const SET_BY_SERVER = ['id', 'setBy', 'setByName'];

export const newGoal = repQuarter.keys({
  ...ignoring(...SET_BY_SERVER, 'updatedAt'),
  netSalesTarget: netSalesTarget.required(),
  placementsTarget,
});

export const goalEdit = newGoal.keys({
  repCode: code,
  quarter,
  updatedAt: basedOn,
});

export const goalRemoval = Joi.object({updatedAt: basedOn});

// A null target deletes the goal, and a null `updatedAt` expects there is none.
export const teamGoals = Joi.object({
  quarter: quarter.required(),
  goals: Joi.array()
    .items({
      repCode: code.required(),
      netSalesTarget: netSalesTarget.allow(null).required(),
      placementsTarget,
      updatedAt: basedOn.allow(null),
      ...ignoring(...SET_BY_SERVER, 'quarter'),
    })
    .max(MAX_GOALS_AT_ONCE)
    .unique((a, b) => foldCode(a.repCode) === foldCode(b.repCode))
    .required(),
});
