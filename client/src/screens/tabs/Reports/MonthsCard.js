import {useMemo} from 'react';
import {
  monthEnd,
  monthOf,
  monthStart,
  shiftMonths,
} from '../../../../../common/days.js';
import {linesBehind} from '../../../../../common/drill.js';
import {monthsIn} from '../../../../../common/periods.js';
import {Card, ColumnChart, IconButton, QueryState} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {REPORTS} from '../../../constants/strings/reports';
import {useReportDrill} from '../../../hooks/useDrill';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useOverviewReport} from '../../../hooks/useSales';
import {fillsColumn} from '../../shared/Columns';

const MONTHS_SHOWN = 12;
const NO_SALES = {current: 0, lastYear: 0};
const BAR_COLORS = {lastYear: 'previous', current: 'current'};

// Always the twelve months up to the period's end, so that a short period, such
// as the first days of January, is still seen in its season.
export function MonthsCard({scope, navigation}) {
  const format = useFormat();
  const {isWide} = useLayout();
  const {to, filters} = scope;
  const report = useMemo(
    () => ({
      metric: 'netSales',
      groupBy: ['month'],
      from: shiftMonths(monthStart(to), 1 - MONTHS_SHOWN),
      to,
      filters,
    }),
    [to, filters],
  );
  const query = useOverviewReport(report);
  const drill = useReportDrill(report);

  const columnOf = (month, rows) => {
    const row = rows.find(({keys}) => keys[0] === month) ?? {
      ...NO_SALES,
      keys: [month],
      labels: [month],
    };
    const barOf = ([column, color]) => {
      const days = linesBehind(report, row.keys, column);
      return {
        color,
        value: row[column],
        text: format.money(row[column]),
        label:
          days.to === monthEnd(days.to)
            ? format.month(monthOf(days.to))
            : format.period(days),
        onPress: () => drill.open(column, row),
      };
    };
    return {
      key: month,
      label: format.monthName(month),
      bars: Object.entries(BAR_COLORS).map(barOf),
    };
  };
  const openTable = () =>
    navigation.push(ROUTES.report, {
      groupings: ['month'],
      periodSpec: {from: report.from, to},
      filters,
    });

  return (
    <Card
      icon="chart-bar"
      title={REPORTS.byMonth}
      caption={format.period(report)}
      style={fillsColumn}
      action={
        <IconButton
          icon="table"
          size={20}
          color="link"
          label={REPORTS.monthsTable}
          onPress={openTable}
        />
      }>
      <QueryState query={query}>
        {({rows}) => (
          <ColumnChart
            columns={monthsIn(report).map(month => columnOf(month, rows))}
            formatTick={format.shortAmount}
            height={isWide ? 290 : 140}
          />
        )}
      </QueryState>
    </Card>
  );
}
