import {useDeferredValue, useState} from 'react';
import {REPORT_COLUMNS} from '../../../../../common/figures.js';
import {GROUPINGS} from '../../../../../common/groupings.js';
import {CHART_ROWS} from '../../../../../common/limits.js';
import {METRICS} from '../../../../../common/metrics.js';
import {resolvePeriod} from '../../../../../common/periods.js';
import {reportTitle} from '../../../../../common/reportTitle.js';
import {
  Banner,
  QueryState,
  ReportActions,
  Segmented,
  Tile,
} from '../../../components';
import {REPORTS, ROW_NOUN, counted} from '../../../constants/strings/reports';
import {useReportDrill} from '../../../hooks/useDrill';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useSession} from '../../../hooks/useSession';
import {useStable} from '../../../hooks/useStable';
import {trendOf} from '../../../utils/trend';
import {reportParams} from '../../shared/paramSchemas';
import {ReportBody, hasLines} from '../../shared/ReportBody';
import {ReportFigures, changeSentence} from '../../shared/ReportFigures';
import {TablePage} from '../../shared/table/TablePage';
import {TableTools} from '../../shared/table/TableTools';
import {useRowSearch} from '../../shared/table/useRowSearch';
import {useExplore} from '../../shared/explore/useExplore';
import {withParams} from '../../shared/withParams';
import {Builder} from './Builder';
import {TopChart} from './TopChart';
import {useReportTable} from './useReportTable';
import {useSortedReport} from './useSortedReport';

const PANES = [
  {value: 'table', label: REPORTS.table},
  {value: 'chart', label: REPORTS.chart(CHART_ROWS)},
];

function ChangeTile({metric, total, onPress}) {
  const format = useFormat();
  const {tone, icon = 'equal'} = trendOf(total.change, metric);
  return (
    <Tile
      icon={icon}
      accent={{positive: 'green', negative: 'orange', neutral: 'grey'}[tone]}
      label={REPORT_COLUMNS.change}
      value={format.change(metric, total.change)}
      shortValue={format.change(metric, total.change, 'shortMoney')}
      note={changeSentence(format, metric, total)}
      onPress={onPress}
    />
  );
}

function Report({params: {sort, title, ...choices}, navigation}) {
  const format = useFormat();
  const {isWide} = useLayout();
  const [pane, setPane] = useState('table');
  const view = useStable(choices);
  const {metric, groupings, periodSpec, filters} = view;
  const report = useStable({
    metric,
    groupBy: groupings,
    ...resolvePeriod(periodSpec, useSession()),
    filters,
  });

  // The header shows a new sort at once; the rows follow without blocking input.
  const order = useDeferredValue(sort);
  const {query, answer, rows, resort} = useSortedReport(report, order);
  const {found, noMatch, ...searching} = useRowSearch(rows);
  const drill = useReportDrill(report, periodSpec);
  const {explore, sheet} = useExplore(drill);
  const onSort = next => navigation.setParams({sort: next});
  const {shape, ...table} = useReportTable({
    report,
    answer,
    rows: found,
    sort,
    onSort,
    drill,
    explore,
  });

  const isGrouped = groupings.length > 0;
  const showsChart = isGrouped && (isWide || pane === 'chart');
  const showsTable = isWide || !showsChart;
  const noun = groupings.length === 1 ? GROUPINGS[groupings[0]] : ROW_NOUN;

  // A changed report is no longer the saved view whose name it bore.
  const changeView = part => {
    searching.setSearch('');
    navigation.setParams({
      ...part,
      title: undefined,
      ...(part.groupings && {sort: undefined}),
    });
  };

  return (
    <TablePage
      title={title ?? reportTitle(metric, groupings)}
      action={
        answer && (
          <ReportActions spec={{kind: 'report', ...report, sort}} view={view} />
        )
      }
      {...table}
      rows={answer && hasLines(answer) && showsTable ? table.rows : []}
      order={order}
      footer={showsTable && (resort ? <QueryState query={resort} /> : noMatch)}>
      <Builder view={view} onChange={changeView} />
      <ReportBody query={query} report={report} navigation={navigation}>
        {({total, top, rowCount, truncated, lastYearPeriod}) => (
          <>
            <ReportFigures report={report} answer={answer} drill={drill}>
              <ChangeTile
                metric={metric}
                total={total}
                onPress={() => drill.open('current')}
              />
            </ReportFigures>
            {isGrouped && !isWide && (
              <Segmented
                label={REPORTS.view}
                options={PANES}
                value={pane}
                onChange={setPane}
              />
            )}
            {showsChart && (
              <TopChart report={report} rows={top} drill={drill} />
            )}
            {showsTable && truncated && (
              <Banner
                message={REPORTS.cut(
                  format.number(answer.rows.length),
                  counted(format, rowCount, noun),
                )}
              />
            )}
            {showsTable && (
              <TableTools
                rowCount={rowCount}
                facts={[
                  isGrouped && counted(format, rowCount, noun),
                  REPORTS.against(format.period(lastYearPeriod)),
                ]}
                withCurrency={
                  shape.moneyStyle === 'amount' &&
                  METRICS[metric].unit === 'money'
                }
                {...searching}
              />
            )}
          </>
        )}
      </ReportBody>
      {sheet}
    </TablePage>
  );
}

export const ReportScreen = withParams(reportParams, Report);
