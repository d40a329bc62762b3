import {joiResolver} from '@hookform/resolvers/joi';
import {useForm, useWatch} from 'react-hook-form';
import {foldCode} from '../../../../../common/codes.js';
import {MESSAGES} from '../../../../../common/messages.js';
import {
  Banner,
  Button,
  Card,
  FormField,
  Page,
  QueryState,
  showToast,
  shownData,
  useConfirm,
  useLeaveGuard,
} from '../../../components';
import {PastSales} from '../../../components/Team/PastSales';
import {QuarterPicker} from '../../../components/Team/QuarterPicker';
import {GOAL_STRINGS, TEAM_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {isConflict, useChangeGoal, useGoalPlan} from '../../../hooks/useGoals';
import {useQuarter} from '../../../hooks/useQuarter';
import {useSession} from '../../../hooks/useSession';
import {
  EXAMPLE_CENTS,
  asTyped,
  conflictText,
  goalForm,
  typedTarget,
} from '../../../utils/goalForms';
import {GoalHistory} from './GoalHistory';
import {RepChooser} from './RepChooser';

function Targets({rep, control, onSubmit}) {
  const format = useFormat();
  const {currency} = useSession().company;
  const cents = typedTarget(useWatch({control, name: 'netSalesTarget'}));
  return (
    <Card icon="flag-checkered" title={GOAL_STRINGS.targets}>
      <FormField
        control={control}
        name="netSalesTarget"
        label={GOAL_STRINGS.netSalesTarget(currency)}
        inputMode="decimal"
        hint={
          cents
            ? GOAL_STRINGS.readsAs(format.money(cents))
            : GOAL_STRINGS.example(format.amount(EXAMPLE_CENTS))
        }
        onSubmitEditing={onSubmit}
      />
      <PastSales rep={rep} />
      <FormField
        control={control}
        name="placementsTarget"
        label={GOAL_STRINGS.placementsTarget}
        inputMode="numeric"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}

export function GoalEditorScreen({navigation, route}) {
  const format = useFormat();
  const {quarter, setQuarter} = useQuarter();
  const plan = useGoalPlan(quarter);
  const rep = shownData(plan)?.reps.find(
    ({repCode}) => foldCode(repCode) === foldCode(route.params.repCode),
  );
  const change = useChangeGoal(plan);
  // What was typed stays when the rep, the quarter or the stored goal changes.
  const {control, handleSubmit, formState} = useForm({
    resolver: joiResolver(goalForm(format)),
    values: asTyped(format, rep?.goal),
    resetOptions: {keepDirtyValues: true},
  });
  const leaving = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const {confirm, dialog} = useConfirm();

  const store = (targets, message) =>
    change.mutate(
      {repCode: rep.repCode, quarter, goal: rep.goal, targets},
      {
        onSuccess() {
          showToast(message);
          leaving.allowLeaving();
          navigation.goBack();
        },
      },
    );
  const save = handleSubmit(
    targets => change.isPending || store(targets, GOAL_STRINGS.saved),
  );
  const remove = async () => {
    const label = TEAM_STRINGS.quarter(quarter);
    if (await confirm(GOAL_STRINGS.confirmRemove(rep.name, label))) {
      store(null, GOAL_STRINGS.removed);
    }
  };
  const startingAfresh = choose => choice => {
    change.reset();
    choose(choice);
  };

  const footer = rep && (
    <>
      {change.error && (
        <Banner
          tone="negative"
          message={
            isConflict(change.error) && !plan.isError
              ? conflictText(format, rep.goal)
              : change.error.message
          }
        />
      )}
      <Button
        title={GOAL_STRINGS.save}
        loading={change.isPending}
        onPress={save}
      />
    </>
  );
  return (
    <Page narrow title={GOAL_STRINGS.title} footer={footer}>
      <QuarterPicker quarter={quarter} onChange={startingAfresh(setQuarter)} />
      <QueryState
        query={plan}
        isEmpty={() => !rep}
        empty={{icon: 'lock-outline', message: MESSAGES.forbidden}}>
        {({reps}) => (
          <>
            <RepChooser
              rep={rep}
              reps={reps}
              onChange={startingAfresh(repCode =>
                navigation.setParams({repCode}),
              )}
            />
            <Targets rep={rep} control={control} onSubmit={save} />
            <GoalHistory repCode={rep.repCode} quarter={quarter} />
            {rep.goal && (
              <Button
                variant="danger"
                icon="trash-can-outline"
                title={GOAL_STRINGS.remove}
                disabled={change.isPending}
                onPress={remove}
              />
            )}
          </>
        )}
      </QueryState>
      {dialog}
      {leaving.dialog}
    </Page>
  );
}
