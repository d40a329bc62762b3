import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FILTER_DIMENSIONS, GROUPINGS} from '../../../../../common/groupings.js';
import {
  Button,
  Card,
  IconButton,
  QueryState,
  Row,
  Segmented,
  spanOf,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {EXPLORE, REPORTS, counted} from '../../../constants/strings/reports';
import {SPACE} from '../../../constants/theme';
import {useReportDrill} from '../../../hooks/useDrill';
import {useFormat} from '../../../hooks/useFormat';
import {useOverviewReport} from '../../../hooks/useSales';
import {useSession} from '../../../hooks/useSession';
import {isWorthSplitting} from '../../../utils/filters';
import {ChangeBadge} from '../../shared/ChangeBadge';
import {fillsColumn} from '../../shared/Columns';
import {RankedBar} from '../../shared/RankedBar';
import {rowKey} from '../../shared/rowTitles';
import {useExplore} from '../../shared/explore/useExplore';

const TOP_ROWS = 5;

export const topReport = (scope, grouping) => ({
  ...scope,
  metric: 'netSales',
  groupBy: [grouping],
  limit: TOP_ROWS,
});

export function TopCard({scope, params, navigation}) {
  const {user} = useSession();
  const format = useFormat();
  const {top, periodSpec, filters} = params;
  const report = useMemo(() => topReport(scope, top), [scope, top]);
  const query = useOverviewReport(report);
  const drill = useReportDrill(report, periodSpec);
  const {explore, sheet} = useExplore(drill);
  const options = FILTER_DIMENSIONS.filter(name =>
    isWorthSplitting(user, name),
  ).map(name => ({value: name, label: GROUPINGS[name].plural}));

  const ranking = ({rows, rowCount}) => {
    const span = spanOf(rows.flatMap(row => [row.current, row.lastYear]));
    return (
      <>
        <View>
          {rows.map(row => (
            <Row key={rowKey(row)} style={styles.row}>
              <RankedBar
                title={row.labels[0]}
                value={format.money(row.current)}
                row={row}
                span={span}
                note={<ChangeBadge metric={report.metric} figures={row} />}
                onPress={() => drill.open('current', row)}
              />
              <IconButton
                icon="dots-vertical"
                size={20}
                color="muted"
                label={EXPLORE.open(row.labels[0])}
                onPress={() => explore(row, row.labels[0])}
              />
            </Row>
          ))}
        </View>
        <Button
          title={REPORTS.seeAll(counted(format, rowCount, GROUPINGS[top]))}
          variant="secondary"
          compact
          onPress={() =>
            navigation.push(ROUTES.report, {
              groupings: [top],
              periodSpec,
              filters,
            })
          }
        />
      </>
    );
  };

  return (
    <Card
      icon="trophy-outline"
      title={REPORTS.top(TOP_ROWS)}
      style={fillsColumn}>
      <Segmented
        label={REPORTS.top(TOP_ROWS)}
        options={options}
        value={top}
        onChange={name => navigation.setParams({top: name})}
      />
      <View style={styles.ranking}>
        <QueryState query={query}>{ranking}</QueryState>
      </View>
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  ranking: {gap: SPACE.sm},
  row: {marginRight: -SPACE.lg},
});
