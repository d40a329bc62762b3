import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {showToast} from '../../../components';
import {GOAL_STRINGS} from '../../../constants/strings/team';
import {useFormat} from '../../../hooks/useFormat';
import {useSaveTeamGoals} from '../../../hooks/useGoals';
import {asTyped, teamGoalsForm} from '../../../utils/goalForms';

const differs = (targets, goal) =>
  Object.keys(targets).some(name => targets[name] !== (goal?.[name] ?? null));

// The form of a quarter's goals: one row for each of `reps`, in their order.
export function useTeamGoalsForm({plan, quarter, reps, confirm, onSaved}) {
  const format = useFormat();
  const saving = useSaveTeamGoals(plan);
  const {control, handleSubmit, getValues, setValue, formState} = useForm({
    resolver: joiResolver(teamGoalsForm(format)),
    values: {goals: reps.map(rep => asTyped(format, rep.goal))},
    resetOptions: {keepDirtyValues: true},
  });

  async function fill(suggestedReps) {
    const fills = reps.flatMap(({repCode}, index) => {
      const {suggestion} =
        suggestedReps.find(rep => rep.repCode === repCode) ?? {};
      return suggestion ? [{row: `goals.${index}`, suggestion}] : [];
    });
    const replaced = fills.filter(({row}) => getValues(row).netSalesTarget);
    const mayFill =
      replaced.length === 0 ||
      (await confirm(GOAL_STRINGS.confirmFill(replaced.length)));
    if (!mayFill) {
      return;
    }
    for (const {row, suggestion} of fills) {
      for (const [name, text] of Object.entries(asTyped(format, suggestion))) {
        if (text !== '') {
          setValue(`${row}.${name}`, text, {
            shouldDirty: true,
            shouldValidate: formState.isSubmitted,
          });
        }
      }
    }
    showToast(GOAL_STRINGS.filled(fills.length, reps.length), 'info');
  }

  async function save(typed) {
    const goals = reps.flatMap(({repCode, goal}, index) =>
      differs(typed.goals[index], goal)
        ? [{repCode, ...typed.goals[index], updatedAt: goal?.updatedAt ?? null}]
        : [],
    );
    const removed = goals.filter(goal => goal.netSalesTarget === null).length;
    if (
      removed === 0 ||
      (await confirm(GOAL_STRINGS.confirmRemoveMany(removed)))
    ) {
      saving.mutate({quarter, goals}, {onSuccess: onSaved});
    }
  }

  const mistyped = reps.filter((_, index) => formState.errors.goals?.[index]);
  return {
    control,
    fill,
    save: handleSubmit(save),
    isDirty: Object.keys(formState.dirtyFields).length > 0,
    isSaving: saving.isPending,
    problem:
      mistyped.length > 0
        ? GOAL_STRINGS.checkFields(mistyped[0].name, mistyped.length - 1)
        : saving.error?.message,
    hasConflict: ({repCode}) =>
      saving.error?.body?.conflicts?.some(each => each.repCode === repCode),
  };
}
