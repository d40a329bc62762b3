import {GROUPINGS} from './groupings.js';
import {METRICS} from './metrics.js';

// Such as "Net sales by customer and month".
export function reportTitle(metric, groupings) {
  const names = groupings.map(name => GROUPINGS[name].label.toLowerCase());
  const {label} = METRICS[metric];
  return names.length > 0 ? `${label} by ${names.join(' and ')}` : label;
}
