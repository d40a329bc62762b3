import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {GROUPINGS} from '../../../../../common/groupings.js';
import {monthsIn, resolvePeriod} from '../../../../../common/periods.js';
import {Chip, ChipRow, ListRow, Sheet, Text} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {GROUPING_ICONS} from '../../../constants/salesLooks';
import {EXPLORE} from '../../../constants/strings/reports';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {isFixed, isWorthSplitting} from '../../../utils/filters';
import {useQuestion} from './useQuestion';

// Where a figure leads, other than to its lines.
export function ExploreOptions({scope, onLeave}) {
  const navigation = useNavigation();
  const session = useSession();
  const format = useFormat();
  const {metric, periodSpec, filters} = scope;
  const question = useQuestion(scope);
  const splits = Object.keys(GROUPINGS).filter(name =>
    name === 'month'
      ? monthsIn(resolvePeriod(periodSpec, session)).length > 1
      : !isFixed(filters, name) && isWorthSplitting(session.user, name),
  );
  const open = (route, params) => {
    onLeave?.();
    navigation.push(route, params);
  };
  return (
    <>
      <ListRow
        icon="swap-vertical"
        accent="purple"
        title={question.title}
        subtitle={format.period(resolvePeriod(question.params.b, session))}
        onPress={() => open(ROUTES.comparison, question.params)}
      />
      <View style={styles.splits}>
        <Text variant="label" color="muted">
          {EXPLORE.breakDown}
        </Text>
        <ChipRow>
          {splits.map(name => (
            <Chip
              key={name}
              title={GROUPINGS[name].label}
              icon={GROUPING_ICONS[name]}
              onPress={() =>
                open(ROUTES.report, {
                  metric,
                  groupings: [name],
                  periodSpec,
                  filters,
                })
              }
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

export function ExploreSheet({title, scope, onClose}) {
  return (
    <Sheet title={title} flush onClose={onClose}>
      <ExploreOptions scope={scope} onLeave={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  splits: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    gap: SPACE.xs,
  },
});
