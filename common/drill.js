import {monthFromNumber, monthNumber} from './days.js';
import {clipPeriod, lastYearPeriod, monthPeriod} from './periods.js';

// The query of the lines behind one figure of a report. `keys` are the row's,
// or none for the total; `column` is 'current' or 'lastYear'.
export function linesBehind(report, keys = [], column = 'current') {
  const isLastYear = column === 'lastYear';
  const filters = {...report.filters};
  let period = isLastYear
    ? lastYearPeriod(report)
    : {from: report.from, to: report.to};
  keys.forEach((key, level) => {
    const grouping = report.groupBy[level];
    if (grouping === 'month') {
      const month = monthFromNumber(monthNumber(key) - (isLastYear ? 12 : 0));
      period = clipPeriod(monthPeriod(month), period);
    } else {
      filters[grouping] = [key];
    }
  });
  return {metric: report.metric, ...period, filters};
}
