import {useState} from 'react';
import {METRICS, metricsFor} from '../../../../../common/metrics.js';
import {Card, ListRow, OptionPicker} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {METRIC_LOOKS} from '../../../constants/salesLooks';
import {REPORTS} from '../../../constants/strings/reports';
import {useSession} from '../../../hooks/useSession';
import {questionAbout} from '../../shared/ExploreSheet';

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
  return (
    <Card flush icon="view-grid-outline" title={REPORTS.moreReports}>
      {metricsFor(user)
        .filter(metric => metric !== 'netSales')
        .map(metric => (
          <ListRow
            key={metric}
            divider
            {...METRIC_LOOKS[metric]}
            title={METRICS[metric].label}
            subtitle={REPORTS.metricHints[metric]}
            onPress={() =>
              navigation.push(ROUTES.report, {metric, periodSpec, filters})
            }
          />
        ))}
    </Card>
  );
}
