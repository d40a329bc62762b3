import {GAIN_LOSS_CLASSES, gainLossClass} from '../../../common/figures.js';
import {COMPARE_SUBJECTS} from '../../../common/groupings.js';
import {MAX_REPORT_ROWS} from '../../../common/limits.js';
import {METRICS} from '../../../common/metrics.js';
import {codeAxis} from './summing/axes.js';
import {selectLines} from './summing/selection.js';
import {sumByGroup} from './summing/sums.js';

const METRIC = 'netSales';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

export async function buildComparison(
  tx,
  {a, b, subject, filters},
  {maxRows = MAX_REPORT_ROWS} = {},
) {
  const grouping = COMPARE_SUBJECTS[subject];
  const {slices, directories} = await selectLines(tx, {
    metric: METRIC,
    periods: [a, b],
    filters,
    groupings: [grouping],
  });
  const axis = codeAxis(grouping, directories);
  const groups = sumByGroup(slices, [axis], METRICS[METRIC].figure);
  const places = groups.keys;
  const [inA, inB] = groups.figures;
  const changeOf = group => inB[group] - inA[group];
  const classes = Array.from(inA, (sales, group) =>
    gainLossClass(sales, inB[group]),
  );
  const numbers = [...classes.keys()];
  const membersOf = name => numbers.filter(group => classes[group] === name);
  const largestChangeFirst = (x, y) =>
    Math.abs(changeOf(y)) - Math.abs(changeOf(x)) || places[x] - places[y];
  const toRow = group => {
    const {code, label} = axis.entries[places[group]];
    return {
      key: code,
      label,
      a: inA[group],
      b: inB[group],
      change: changeOf(group),
    };
  };
  const toSection = members => ({
    count: members.length,
    total: sum(members.map(changeOf)),
    rows: members.sort(largestChangeFirst).slice(0, maxRows).map(toRow),
    truncated: members.length > maxRows,
  });
  return {
    ...Object.fromEntries(
      Object.keys(GAIN_LOSS_CLASSES).map(name => [
        name,
        toSection(membersOf(name)),
      ]),
    ),
    unchanged: {count: membersOf('unchanged').length},
    totalA: sum(inA),
    totalB: sum(inB),
    change: sum(inB) - sum(inA),
  };
}
