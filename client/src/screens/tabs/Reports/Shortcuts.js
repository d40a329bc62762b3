import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {METRICS, metricsFor} from '../../../../../common/metrics.js';
import {Card, ListRow, OptionPicker} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {METRIC_LOOKS} from '../../../constants/salesLooks';
import {REPORTS} from '../../../constants/strings/reports';
import {useLayout} from '../../../hooks/useLayout';
import {useSession} from '../../../hooks/useSession';
import {questionAbout} from '../../shared/explore/useQuestion';

const NONE_CHOSEN = [];

export function BeforeVisit({navigation}) {
  const [isPicking, setPicking] = useState(false);
  return (
    <Card flush>
      <ListRow
        icon="account-search-outline"
        accent="indigo"
        title={REPORTS.beforeVisit}
        subtitle={REPORTS.beforeVisitHint}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <OptionPicker
          single
          withoutNone
          dimension="customer"
          title={REPORTS.pickCustomer}
          value={NONE_CHOSEN}
          onChange={customer =>
            navigation.push(ROUTES.comparison, questionAbout({customer}).params)
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

export function MoreReports({params: {periodSpec, filters}, navigation}) {
  const {user} = useSession();
  const {isWide} = useLayout();
  return (
    <Card flush icon="view-grid-outline" title={REPORTS.moreReports}>
      <View style={isWide && styles.grid}>
        {metricsFor(user)
          .filter(metric => metric !== 'netSales')
          .map(metric => (
            <View key={metric} style={isWide && styles.half}>
              <ListRow
                divider
                {...METRIC_LOOKS[metric]}
                title={METRICS[metric].label}
                subtitle={REPORTS.metricHints[metric]}
                onPress={() =>
                  navigation.push(ROUTES.report, {metric, periodSpec, filters})
                }
              />
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  half: {width: '50%'},
});
