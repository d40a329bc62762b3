import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {GROUPINGS} from '../../../../common/groupings.js';
import {
  monthsIn,
  periodDays,
  resolvePeriod,
} from '../../../../common/periods.js';
import {Chip, ChipRow, ListRow, Sheet, Text} from '../../components';
import {ROUTES} from '../../constants/routes';
import {GROUPING_ICONS} from '../../constants/salesLooks';
import {EXPLORE} from '../../constants/strings/reports';
import {SPACE} from '../../constants/theme';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {isFixed, isWorthSplitting} from '../../utils/filters';

// In a shorter period, an item that was not bought is only not yet due.
const LEAST_DAYS_TO_COMPARE = 28;

// The comparison that a scope most likely raises.
export function questionAbout(filters) {
  if (isFixed(filters, 'customer')) {
    return {
      title: EXPLORE.stoppedBuying,
      params: {filters, subject: 'items', section: 'lost'},
    };
  }
  return isFixed(filters, 'item') || isFixed(filters, 'brand')
    ? {
        title: EXPLORE.whoStopped,
        params: {filters, subject: 'customers', section: 'lost'},
      }
    : {title: EXPLORE.gainsAndLosses, params: {filters, subject: 'customers'}};
}

export function useQuestion({periodSpec, filters}, baseline) {
  const {title, params} = questionAbout(filters);
  const days = periodDays(resolvePeriod(periodSpec, useSession()));
  const b =
    baseline || days >= LEAST_DAYS_TO_COMPARE
      ? periodSpec
      : {preset: 'last12Months'};
  return {title, params: {...params, a: baseline, b}};
}

// Where a figure leads, other than to its lines. `scope` is {metric, periodSpec,
// filters}; `baseline` is the period A of the comparison that it came from.
export function ExploreSheet({title, scope, baseline, onClose}) {
  const navigation = useNavigation();
  const session = useSession();
  const format = useFormat();
  const {periodSpec, filters} = scope;
  const period = resolvePeriod(periodSpec, session);
  const question = useQuestion(scope, baseline);
  const splits = Object.keys(GROUPINGS).filter(name =>
    name === 'month'
      ? monthsIn(period).length > 1
      : !isFixed(filters, name) && isWorthSplitting(session.user, name),
  );
  const open = (route, params) => {
    onClose();
    navigation.push(route, params);
  };
  return (
    <Sheet title={title} flush onClose={onClose}>
      <ListRow
        icon="swap-vertical"
        accent="purple"
        title={question.title}
        subtitle={format.period(resolvePeriod(question.params.b, session))}
        onPress={() => open(ROUTES.comparison, question.params)}
      />
      <View style={styles.splits}>
        <Text variant="strong">{EXPLORE.breakDown}</Text>
        <ChipRow>
          {splits.map(name => (
            <Chip
              key={name}
              title={GROUPINGS[name].label}
              icon={GROUPING_ICONS[name]}
              onPress={() => open(ROUTES.report, {...scope, groupings: [name]})}
            />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  splits: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.xs},
});
