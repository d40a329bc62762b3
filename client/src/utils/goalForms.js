import Joi from 'joi';
import {MAX_GOAL_CENTS, MAX_PLACEMENTS_TARGET} from '../../../common/goals.js';
import {
  netSalesTarget,
  placementsTarget,
  raisePercent,
} from '../../../common/schemas/team.js';
import {GOAL_STRINGS} from '../constants/strings/team';
import {numberReader} from './typedNumbers';

export const EXAMPLE_CENTS = 1000000;

const readNumber = numberReader();

// The cents of a well-typed target, or else null.
export function typedTarget(text) {
  const {value, error} = netSalesTarget.validate(readNumber(text, 2));
  return error ? null : value;
}

// Turns typed text into a number, and holds it to the server's own `rule`.
// A blank field is null, unless `blank` gives an error for it.
const typed = (read, rule, {blank, unclear, outside = unclear}) =>
  Joi.any().custom((text, helpers) => {
    if (text.trim() === '') {
      return blank ? helpers.message(blank) : null;
    }
    const number = read(text);
    if (Number.isNaN(number)) {
      return helpers.message(unclear);
    }
    return rule.validate(number).error ? helpers.message(outside) : number;
  });

const targets = (format, blank) =>
  Joi.object({
    netSalesTarget: typed(text => readNumber(text, 2), netSalesTarget, {
      blank,
      unclear: GOAL_STRINGS.amountUnclear(format.amount(EXAMPLE_CENTS)),
      outside: GOAL_STRINGS.amountRange(format.amount(MAX_GOAL_CENTS)),
    }),
    placementsTarget: typed(text => readNumber(text, 0), placementsTarget, {
      unclear: GOAL_STRINGS.countProblem(format.number(MAX_PLACEMENTS_TARGET)),
    }),
  });

export const goalForm = format => targets(format, GOAL_STRINGS.amountNeeded);

// A rep may be left without a goal, but not with a placements target alone.
export const teamGoalsForm = format =>
  Joi.object({
    goals: Joi.array().items(
      Joi.alternatives().conditional(
        Joi.object({placementsTarget: Joi.string().pattern(/\S/)}).unknown(),
        {then: goalForm(format), otherwise: targets(format)},
      ),
    ),
  });

export const prefillForm = Joi.object({
  basis: Joi.string(),
  percent: typed(text => readNumber(text, 2) / 100, raisePercent, {
    unclear: GOAL_STRINGS.percentProblem,
  }),
});

export const asTyped = (format, goal) => ({
  netSalesTarget: goal ? format.amount(goal.netSalesTarget) : '',
  placementsTarget: String(goal?.placementsTarget ?? ''),
});

export const targetsText = (format, goal) =>
  GOAL_STRINGS.targetsText(
    format.money(goal.netSalesTarget),
    goal.placementsTarget,
  );

export const conflictText = (format, current) =>
  current
    ? GOAL_STRINGS.changedMeanwhile(
        current.setByName,
        targetsText(format, current),
      )
    : GOAL_STRINGS.deletedMeanwhile;
