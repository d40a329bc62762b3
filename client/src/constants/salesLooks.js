import {GROUPINGS} from '../../../common/groupings.js';
import {METRICS} from '../../../common/metrics.js';

// A metric or grouping with no look of its own gets the plain one.
const forEachOf = (table, plain, own) =>
  Object.fromEntries(
    Object.keys(table).map(name => [name, own[name] ?? plain]),
  );

export const METRIC_LOOKS = forEachOf(
  METRICS,
  {icon: 'chart-box-outline', accent: 'blue'},
  {
    netSales: {icon: 'cash-multiple', accent: 'blue'},
    grossProfit: {icon: 'chart-line', accent: 'green'},
    margin: {icon: 'percent-outline', accent: 'teal'},
    returns: {icon: 'arrow-u-left-top', accent: 'orange'},
    promotions: {icon: 'tag-outline', accent: 'indigo'},
  },
);

export const GROUPING_ICONS = forEachOf(GROUPINGS, 'shape-outline', {
  customer: 'storefront-outline',
  item: 'package-variant-closed',
  brand: 'tag-multiple-outline',
  rep: 'account-tie-outline',
  area: 'map-marker-outline',
  month: 'calendar-month-outline',
});

// In the order of the bridge chart: gains, then losses.
export const CLASS_LOOKS = {
  growing: {icon: 'trending-up', accent: 'green', bar: 'up'},
  new: {icon: 'star-four-points-outline', accent: 'teal', bar: 'new'},
  declining: {icon: 'trending-down', accent: 'orange', bar: 'lost'},
  lost: {icon: 'close-circle-outline', accent: 'red', bar: 'down'},
};
