import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {REPORT_COLUMNS} from '../../../../../common/figures.js';
import {CHART_ROWS} from '../../../../../common/limits.js';
import {Card, LegendItem, Row, spanOf} from '../../../components';
import {REPORTS} from '../../../constants/strings/reports';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {Columns} from '../../shared/Columns';
import {RankedBar} from '../../shared/RankedBar';
import {rowKey, rowTitles} from '../../shared/rowTitles';

export const TopChart = memo(function Chart({report, rows, drill}) {
  const format = useFormat();
  const {isWide} = useLayout();
  const span = spanOf(rows.flatMap(row => [row.current, row.lastYear]));
  const bars = rows.map((row, index) => {
    const [title, detail] = rowTitles(format, report.groupBy, row);
    return (
      <RankedBar
        key={rowKey(row)}
        title={`${index + 1}.\u00a0${title}`}
        detail={detail}
        value={format.figure(report.metric, row.current)}
        row={row}
        span={span}
        onPress={() => drill.open('current', row)}
      />
    );
  });
  const half = Math.ceil(bars.length / 2);
  const legend = (
    <Row gap="md" style={styles.legend}>
      <LegendItem color="current" label={REPORT_COLUMNS.current} />
      <LegendItem color="previous" label={REPORT_COLUMNS.lastYear} />
    </Row>
  );
  return (
    <Card icon="chart-gantt" title={REPORTS.top(CHART_ROWS)} action={legend}>
      {isWide && bars.length > CHART_ROWS / 2 ? (
        <Columns gap="xl">
          <View>{bars.slice(0, half)}</View>
          <View>{bars.slice(half)}</View>
        </Columns>
      ) : (
        <View>{bars}</View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({legend: {marginRight: SPACE.sm}});
