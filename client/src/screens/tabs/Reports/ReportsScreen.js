import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {resolvePeriod} from '../../../../../common/periods.js';
import {can} from '../../../../../common/roles.js';
import {Button, ChipRow, IconButton, Page, Row} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {REPORTS} from '../../../constants/strings/reports';
import {useReportDrill} from '../../../hooks/useDrill';
import {useLayout} from '../../../hooks/useLayout';
import {useOverviewReport} from '../../../hooks/useSales';
import {useSession} from '../../../hooks/useSession';
import {activeFilters} from '../../../utils/filters';
import {Columns} from '../../shared/Columns';
import {AppliedFilters} from '../../shared/filters/FilterChips';
import {overviewParams} from '../../shared/paramSchemas';
import {ReportBody} from '../../shared/ReportBody';
import {ReportFigures} from '../../shared/ReportFigures';
import {withParams} from '../../shared/withParams';
import {Freshness} from './Freshness';
import {MetricTile} from './MetricTile';
import {MonthsCard} from './MonthsCard';
import {PeriodSwitcher} from './PeriodSwitcher';
import {BeforeVisit, MoreReports} from './Shortcuts';
import {TopCard, topReport} from './TopCard';

function Overview({params, navigation}) {
  const session = useSession();
  const {isWide} = useLayout();
  const {user} = session;
  const {periodSpec, filters} = params;
  const {from, to} = resolvePeriod(periodSpec, session);
  const scope = useMemo(() => ({from, to, filters}), [from, to, filters]);
  // The top customers come with the total, so one call serves both.
  const report = useMemo(() => topReport(scope, 'customer'), [scope]);
  const query = useOverviewReport(report);
  const drill = useReportDrill(report);
  const isForVisits = user.role === 'rep';
  const tileMetrics = (
    can(user, 'viewCost')
      ? ['grossProfit', 'returns']
      : ['returns', 'promotions']
  ).slice(0, isWide ? 2 : 1);

  const newReport = () => navigation.push(ROUTES.report, {periodSpec, filters});
  const switcher = (
    <PeriodSwitcher
      value={periodSpec}
      style={isWide && styles.wideSwitcher}
      onChange={spec => navigation.setParams({periodSpec: spec})}
    />
  );
  const action = isWide ? (
    <Row gap="md">
      {switcher}
      <Button
        title={REPORTS.newReport}
        icon="plus"
        compact
        onPress={newReport}
      />
    </Row>
  ) : (
    <IconButton
      icon="plus"
      color="link"
      label={REPORTS.newReport}
      onPress={newReport}
    />
  );

  return (
    <Page title={REPORTS.tab} action={action} refreshable>
      {!isWide && switcher}
      {user.areas.length + activeFilters(filters).length > 0 && (
        <ChipRow>
          <AppliedFilters
            value={filters}
            onChange={next => navigation.setParams({filters: next})}
          />
        </ChipRow>
      )}
      <ReportBody query={query} report={report} navigation={navigation}>
        {answer => (
          <>
            <ReportFigures report={report} answer={answer} drill={drill}>
              {tileMetrics.map(metric => (
                <MetricTile key={metric} metric={metric} scope={scope} />
              ))}
            </ReportFigures>
            {isForVisits && <BeforeVisit navigation={navigation} />}
            <Columns>
              <MonthsCard scope={scope} navigation={navigation} />
              <TopCard scope={scope} params={params} navigation={navigation} />
            </Columns>
            {!isForVisits && <BeforeVisit navigation={navigation} />}
            <MoreReports params={params} navigation={navigation} />
          </>
        )}
      </ReportBody>
      <Freshness />
    </Page>
  );
}

export const ReportsScreen = withParams(overviewParams, Overview);

const styles = StyleSheet.create({wideSwitcher: {minWidth: 400}});
