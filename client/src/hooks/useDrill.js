import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {linesBehind} from '../../../common/drill.js';
import {COMPARE_SUBJECTS} from '../../../common/groupings.js';
import {ROUTES} from '../constants/routes';
import {useRememberLabels} from './useFilterLabel';

const TOTAL = {keys: [], labels: []};

const periodOf = ({from, to}) => ({from, to});

// Opens the lines behind a report's figure: a row's, or with no row the total's.
// `scopeOf` gives what a row stands for, to explore it further.
export function useReportDrill(report, periodSpec) {
  const navigation = useNavigation();
  const rememberLabels = useRememberLabels();
  return useMemo(() => {
    const behind = (row, column) => {
      rememberLabels(report.groupBy, row);
      return linesBehind(report, row.keys, column);
    };
    return {
      open: (column, row = TOTAL) =>
        navigation.push(ROUTES.lines, {
          ...behind(row, column),
          pair: 'years',
          a: periodOf(behind(row, 'lastYear')),
          b: periodOf(behind(row, 'current')),
        }),
      scopeOf(row) {
        const {metric, filters, ...period} = behind(row, 'current');
        return {
          metric,
          filters,
          periodSpec: report.groupBy.includes('month') ? period : periodSpec,
        };
      },
    };
  }, [navigation, rememberLabels, report, periodSpec]);
}

// The same for a comparison, whose sides are 'a' and 'b'.
export function useComparisonDrill(comparison, specs) {
  const navigation = useNavigation();
  const rememberLabels = useRememberLabels();
  return useMemo(() => {
    const {a, b, subject, filters} = comparison;
    const dimension = COMPARE_SUBJECTS[subject];
    const linesOf = row => {
      if (!row) {
        return {metric: 'netSales', filters};
      }
      rememberLabels([dimension], {keys: [row.key], labels: [row.label]});
      return {
        metric: 'netSales',
        filters: {...filters, [dimension]: [row.key]},
      };
    };
    return {
      open: (side, row) =>
        navigation.push(ROUTES.lines, {
          ...linesOf(row),
          ...comparison[side],
          pair: 'periods',
          a,
          b,
        }),
      scopeOf: row => ({
        ...linesOf(row),
        periodSpec: specs.b,
        baseline: specs.a,
      }),
    };
  }, [navigation, rememberLabels, comparison, specs]);
}
