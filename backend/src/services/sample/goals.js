import {quarterPeriod} from '../../../../common/quarters.js';
import {between} from './chance.js';
import {REPS} from './customers.js';
import {sampleInvoices} from './invoices.js';

// The last rep has no manager, and so never a goal.
export const MANAGED_REPS = REPS.slice(0, -1);

// Where each rep will end the running quarter, in percent. One has no goal yet.
const RUNNING_OUTCOMES = [114, 68, 142, 101, 86, null];

const GOAL_STEP_CENTS = 500000;

// The sample knows its own future, so a goal can follow from its outcome.
export function sampleGoals(quarter, isRunning) {
  const sales = REPS.map(() => 0);
  for (const {rep, lines} of sampleInvoices(quarterPeriod(quarter))) {
    lines.forEach(line => (sales[rep.index] += line.netAmount));
  }
  const seed = Number(quarter.replace('-Q', ''));
  return MANAGED_REPS.flatMap(({index, code}) => {
    const outcome = isRunning
      ? RUNNING_OUTCOMES[index]
      : between(84, 118, 14, seed, index);
    if (outcome === null) {
      return [];
    }
    const steps = Math.round((sales[index] * 100) / outcome / GOAL_STEP_CENTS);
    return {
      repCode: code,
      netSalesTarget: steps * GOAL_STEP_CENTS,
      placementsTarget:
        index % 3 < 2 ? 5 * between(7, 11, 15, seed, index) : null,
    };
  });
}
