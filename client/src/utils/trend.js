import {METRICS} from '../../../common/metrics.js';
import {roundsToZero} from './formatNumbers';

// How to show a change: its arrow gives the direction, its tone the verdict.
export function trendOf(change, metric = 'netSales') {
  const isRatio = METRICS[metric].unit === 'percent';
  if (!change || (isRatio && roundsToZero(change))) {
    return {tone: 'neutral', color: 'muted'};
  }
  const isUp = change > 0;
  const tone =
    isUp === Boolean(METRICS[metric].lowerIsBetter) ? 'negative' : 'positive';
  return {tone, color: tone, icon: isUp ? 'arrow-up' : 'arrow-down'};
}
