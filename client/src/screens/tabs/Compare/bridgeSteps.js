import {CLASS_LOOKS} from '../../../constants/salesLooks';
import {axisOf, spanOf} from '../../../components';

// Where each class's bar starts and ends on the way from A's total to B's.
// When the changes are small beside the totals, the axis starts above zero.
export function bridgeSteps(comparison) {
  let level = comparison.totalA;
  const steps = Object.keys(CLASS_LOOKS).map(name => {
    const from = level;
    level += comparison[name].total;
    return {name, from, to: level};
  });
  const levels = [comparison.totalA, ...steps.map(step => step.to)];
  const span = spanOf(levels);
  const lowest = Math.min(...levels);
  const swing = span.high - lowest;
  if (swing === 0 || lowest < 2 * swing) {
    return {steps, span};
  }
  const roundStep = axisOf([swing]).ticks[1];
  const low = Math.floor((lowest - swing / 2) / roundStep) * roundStep;
  return {steps, span: {low, high: span.high}};
}
