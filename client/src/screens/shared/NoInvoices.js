import {useNavigation} from '@react-navigation/native';
import {earlier} from '../../../../common/days.js';
import {MESSAGES} from '../../../../common/messages.js';
import {METRICS} from '../../../../common/metrics.js';
import {PRESETS} from '../../../../common/periods.js';
import {can} from '../../../../common/roles.js';
import {Banner, EmptyState} from '../../components';
import {ROUTES} from '../../constants/routes';
import {REPORTS} from '../../constants/strings/reports';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {activeFilters} from '../../utils/filters';

// The likeliest way from an empty period to some figures.
function useWayOut({
  metric = 'netSales',
  period,
  filters,
  onPeriod,
  onFilters,
}) {
  const {user, today, latestVisibleInvoiceDate} = useSession();
  const navigation = useNavigation();
  const format = useFormat();
  if (!latestVisibleInvoiceDate) {
    return {
      hint: REPORTS.nothingYet,
      action: can(user, 'administer') && {
        title: REPORTS.importInvoices,
        onPress: () => navigation.navigate(ROUTES.imports),
      },
    };
  }
  const latestDay = earlier(latestVisibleInvoiceDate, today);
  const hint = METRICS[metric].lineSet !== 'all' && REPORTS.noneOfKind(metric);
  if (activeFilters(filters).length > 0 && latestDay >= period.from) {
    return {
      hint,
      action: {title: REPORTS.clearFilters, onPress: () => onFilters({})},
    };
  }
  const latest = PRESETS.yearToDate.period({today: latestDay});
  const isElsewhere = latestDay < period.from || latestDay > period.to;
  return {
    hint,
    action: isElsewhere && {
      title: REPORTS.showLatest(format.period(latest)),
      onPress: () => onPeriod(latest),
    },
  };
}

// `asNotice` is for a period whose last year still has figures to show.
export function NoInvoices({asNotice, ...view}) {
  const {hint, action} = useWayOut(view);
  return asNotice ? (
    <Banner message={MESSAGES.noInvoices} action={action} />
  ) : (
    <EmptyState message={MESSAGES.noInvoices} hint={hint} action={action} />
  );
}
