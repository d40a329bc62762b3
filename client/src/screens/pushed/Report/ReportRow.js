import {memo} from 'react';
import {REPORT_COLUMNS} from '../../../../../common/figures.js';
import {REPORTS} from '../../../constants/strings/reports';
import {useFormat} from '../../../hooks/useFormat';
import {trendOf} from '../../../utils/trend';
import {ChangeBadge} from '../../shared/ChangeBadge';
import {rowTitles} from '../../shared/rowTitles';
import {TableRow} from '../../shared/table/TableRow';

// The total is the row with no keys.
export const ReportRow = memo(function Figures({
  report,
  row,
  shape,
  drill,
  explore,
}) {
  const format = useFormat();
  const {metric, groupBy} = report;
  const isTotal = row.keys.length === 0;
  const openCurrent = () => drill.open('current', row);
  const figure = column => ({
    label: REPORT_COLUMNS[column],
    text: format.figure(metric, row[column], shape.moneyStyle),
    onPress: () => drill.open(column, row),
  });
  return (
    <TableRow
      shape={shape}
      isTotal={isTotal}
      titles={isTotal ? [REPORTS.total] : rowTitles(format, groupBy, row)}
      cells={[
        {...figure('current'), isMain: true},
        {...figure('lastYear'), color: 'muted'},
        {
          label: REPORT_COLUMNS.change,
          text: format.change(metric, row.change, shape.moneyStyle),
          color: trendOf(row.change, metric).color,
          onPress: openCurrent,
        },
      ]}
      badge={{
        label: REPORT_COLUMNS.changePct,
        text: format.changePct(row),
        content: <ChangeBadge metric={metric} figures={row} />,
      }}
      onPress={openCurrent}
      onExplore={title => explore(row, title)}
    />
  );
});
