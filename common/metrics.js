import {can} from './roles.js';

// `lineSet` names the lines that count, and `figure` turns the sums of their
// amounts and costs into the metric. Unknown cost is NaN, and so is any figure
// that cannot be known. `lineFields` are the amounts a drill-down shows.
export const METRICS = {
  netSales: {
    label: 'Net sales',
    unit: 'money',
    lineSet: 'all',
    lineFields: ['netAmount'],
    figure: amount => amount,
  },
  grossProfit: {
    label: 'Gross profit',
    unit: 'money',
    lineSet: 'all',
    needsCost: true,
    lineFields: ['netAmount', 'cost', 'grossProfit'],
    figure: (amount, cost) => amount - cost,
  },
  margin: {
    label: 'Gross margin %',
    unit: 'percent',
    lineSet: 'all',
    needsCost: true,
    lineFields: ['netAmount', 'cost', 'grossProfit'],
    figure: (amount, cost) =>
      amount === 0 ? NaN : ((amount - cost) * 100) / amount,
  },
  returns: {
    label: 'Returns',
    unit: 'money',
    lineSet: 'returns',
    lowerIsBetter: true,
    lineFields: ['netAmount'],
    figure: amount => 0 - amount,
  },
  promotions: {
    label: 'Promotions',
    unit: 'money',
    lineSet: 'promotions',
    lineFields: ['netAmount', 'promoAmount'],
    figure: amount => amount,
  },
};

export const mayViewMetric = (user, metric) =>
  !METRICS[metric].needsCost || can(user, 'viewCost');

export const metricsFor = user =>
  Object.keys(METRICS).filter(metric => mayViewMetric(user, metric));
