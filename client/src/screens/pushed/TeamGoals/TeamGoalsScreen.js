import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Page,
  QueryState,
  Row,
  Text,
  showToast,
  shownData,
  useConfirm,
  useLeaveGuard,
} from '../../../components';
import {QuarterPicker} from '../../../components/Team/QuarterPicker';
import {ROUTES} from '../../../constants/routes';
import {STRINGS} from '../../../constants/strings/shared';
import {GOAL_STRINGS, TEAM_STRINGS} from '../../../constants/strings/team';
import {SPACE} from '../../../constants/theme';
import {useFormat} from '../../../hooks/useFormat';
import {useGoalPlan} from '../../../hooks/useGoals';
import {useQuarter} from '../../../hooks/useQuarter';
import {typedTarget} from '../../../utils/goalForms';
import {Columns, fillsColumn} from '../../shared/Columns';
import {Prefill} from './Prefill';
import {RepTargets} from './RepTargets';
import {useTeamGoalsForm} from './useTeamGoalsForm';

function TypedTotal({control}) {
  const format = useFormat();
  const rows = useWatch({control, name: 'goals'});
  const amounts = rows
    .map(row => typedTarget(row.netSalesTarget))
    .filter(Boolean);
  return (
    <Row spread wrap style={[fillsColumn, styles.total]}>
      <Text color="muted">
        {GOAL_STRINGS.total(amounts.length, rows.length)}
      </Text>
      <Text variant="section" digits>
        {format.money(amounts.reduce((sum, cents) => sum + cents, 0))}
      </Text>
    </Row>
  );
}

function TeamGoals({plan, navigation}) {
  const {quarter, setQuarter} = useQuarter();
  const {confirm, dialog} = useConfirm();
  const reps = shownData(plan)?.reps ?? [];
  const form = useTeamGoalsForm({
    plan,
    quarter,
    reps,
    confirm,
    onSaved() {
      showToast(GOAL_STRINGS.savedAll);
      leaving.allowLeaving();
      navigation.popTo(ROUTES.tabs, {screen: ROUTES.team, params: {quarter}});
    },
  });
  const leaving = useLeaveGuard(form.isDirty);
  const changeQuarter = async chosen => {
    if (!form.isDirty || (await confirm(STRINGS.discard))) {
      setQuarter(chosen);
    }
  };

  const footer = reps.length > 0 && (
    <>
      {form.problem && <Banner tone="negative" message={form.problem} />}
      <Columns>
        <TypedTotal control={form.control} />
        <Button
          title={GOAL_STRINGS.saveAll}
          loading={form.isSaving}
          onPress={form.save}
        />
      </Columns>
    </>
  );
  return (
    <Page title={GOAL_STRINGS.teamTitle} footer={footer}>
      <QuarterPicker quarter={quarter} onChange={changeQuarter} />
      <QueryState
        query={plan}
        isEmpty={() => reps.length === 0}
        empty={{
          icon: 'account-group-outline',
          message: TEAM_STRINGS.noReps,
          hint: TEAM_STRINGS.noRepsHint.manager,
        }}>
        {() => (
          <>
            <Prefill plan={plan.data} onFill={form.fill} />
            {reps.map((rep, index) => (
              <RepTargets
                key={rep.repCode}
                rep={rep}
                index={index}
                control={form.control}
                hasConflict={form.hasConflict(rep)}
              />
            ))}
          </>
        )}
      </QueryState>
      {dialog}
      {leaving.dialog}
    </Page>
  );
}

// The form's rows go by position, so another list of reps gets a new form.
export function TeamGoalsScreen({navigation}) {
  const {quarter} = useQuarter();
  const plan = useGoalPlan(quarter);
  const rows = [quarter, shownData(plan)?.reps.map(rep => rep.repCode)];
  return (
    <TeamGoals key={JSON.stringify(rows)} plan={plan} navigation={navigation} />
  );
}

const styles = StyleSheet.create({
  total: {alignContent: 'center', marginRight: SPACE.xs},
});
