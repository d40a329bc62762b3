import {joiResolver} from '@hookform/resolvers/joi';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {GOAL_BASES} from '../../../../../common/schemas/team.js';
import {
  Banner,
  Button,
  Card,
  FieldFrame,
  FormField,
  Segmented,
} from '../../../components';
import {GOAL_STRINGS} from '../../../constants/strings/team';
import {SIZE} from '../../../constants/theme';
import {useGoalSuggestions} from '../../../hooks/useGoals';
import {prefillForm} from '../../../utils/goalForms';
import {Columns} from '../../shared/Columns';

const BASES = GOAL_BASES.map(value => ({
  value,
  label: GOAL_STRINGS.bases[value],
}));

// Hands `onFill` the plan's reps, each with a suggestion or none.
export function Prefill({plan: {quarter, reps}, onFill}) {
  const suggestions = useGoalSuggestions();
  const hadGoals = reps.some(rep => rep.lastQuarter.goal);
  const {control, handleSubmit} = useForm({
    resolver: joiResolver(prefillForm),
    defaultValues: {
      basis: hadGoals ? 'lastQuarterGoal' : 'lastYearSales',
      percent: '',
    },
  });
  const basis = useController({control, name: 'basis'}).field;
  const fill = handleSubmit(choice =>
    suggestions.mutate(
      {quarter, ...choice},
      {onSuccess: suggested => onFill(suggested.reps)},
    ),
  );
  return (
    <Card>
      <Columns>
        <FieldFrame label={GOAL_STRINGS.prefill}>
          <Segmented
            label={GOAL_STRINGS.prefill}
            options={BASES}
            value={basis.value}
            onChange={basis.onChange}
          />
        </FieldFrame>
        <FormField
          control={control}
          name="percent"
          label={GOAL_STRINGS.percent}
          placeholder="0"
          keyboardType="numbers-and-punctuation"
          boxStyle={styles.box}
          onSubmitEditing={fill}
          trailing={
            <Button
              compact
              variant="secondary"
              icon="auto-fix"
              title={GOAL_STRINGS.fillIn}
              loading={suggestions.isPending}
              onPress={fill}
            />
          }
        />
      </Columns>
      {suggestions.error && (
        <Banner tone="negative" message={suggestions.error.message} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: SIZE.touch},
});
