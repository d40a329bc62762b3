import {MAX_GOAL_CENTS} from '../../../../common/goals.js';
import {shiftQuarters} from '../../../../common/quarters.js';
import {findGoals} from '../../models/goals.js';
import {byRepKey, readRoster} from './roster.js';
import {readSalesByRep} from './sales.js';

// A raised amount is rounded to whole currency units, as people set goals.
function raised(cents, percent) {
  const amount =
    percent === 0 ? cents : Math.round((cents * (100 + percent)) / 1e4) * 100;
  return amount > 0 ? Math.min(amount, MAX_GOAL_CENTS) : null;
}

const SUGGESTIONS = {
  lastQuarterGoal: ({lastQuarter: {goal}}, percent) => ({
    netSalesTarget: raised(goal?.netSalesTarget ?? 0, percent),
    placementsTarget: goal?.placementsTarget ?? null,
  }),
  lastYearSales: ({lastYear}, percent) => ({
    netSalesTarget: raised(lastYear.netSales, percent),
    placementsTarget: null,
  }),
};

// What a manager weighs when setting a quarter's goals. With a `basis`, each
// rep who has such a figure gets a suggestion.
export async function buildGoalPlan(tx, {quarter, basis, percent}) {
  const lastQuarter = shiftQuarters(quarter, -1);
  const lastYear = shiftQuarters(quarter, -4);
  const goalsIn = async which =>
    byRepKey(await findGoals(tx, {quarters: [which]}));
  const goals = await goalsIn(quarter);
  const lastGoals = await goalsIn(lastQuarter);
  const lastQuarterSales = await readSalesByRep(tx, lastQuarter);
  const lastYearSales = await readSalesByRep(tx, lastYear);
  const reps = [...(await readRoster(tx))].map(([key, {repCode, name}]) => {
    const rep = {
      repCode,
      name,
      goal: goals.get(key) ?? null,
      lastQuarter: {
        quarter: lastQuarter,
        netSales: lastQuarterSales(key),
        goal: lastGoals.get(key) ?? null,
      },
      lastYear: {quarter: lastYear, netSales: lastYearSales(key)},
    };
    const suggestion = basis && SUGGESTIONS[basis](rep, percent);
    return {...rep, suggestion: suggestion?.netSalesTarget ? suggestion : null};
  });
  return {quarter, reps};
}
