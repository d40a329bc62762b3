import {problemText} from '../../../../../common/importWords.js';
import {Banner, ChipChoice, Stack, Text} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {STRINGS} from '../../../constants/strings/shared';
import {useFormat} from '../../../hooks/useFormat';

// Why a file cannot be imported as it stands, and the choice that settles it.
export function Refusal({error, onChange, onOpenField}) {
  const format = useFormat();
  const {
    question,
    unclearField,
    problems = [],
    problemCount,
  } = error.body ?? {};
  if (['unreachable', 'server'].includes(error.kind)) {
    return (
      <Banner
        tone="negative"
        message={error.kind === 'server' ? error.message : IMPORTS.noAnswer}
        action={{title: STRINGS.retry, onPress: () => onChange({})}}
      />
    );
  }
  return (
    <Stack>
      <Banner
        tone={question || unclearField ? 'warning' : 'negative'}
        message={error.message}
        action={
          unclearField && {
            title: IMPORTS.chooseColumn,
            onPress: () => onOpenField(unclearField),
          }
        }
      />
      {question && (
        <ChipChoice
          label={question.label}
          options={question.answers}
          onChange={value => onChange({[question.choice]: value})}
        />
      )}
      {problems.map((problem, index) => (
        <Text key={index}>{problemText(problem)}</Text>
      ))}
      {problemCount > problems.length && (
        <Text color="muted">
          {IMPORTS.moreProblems(format.number(problemCount - problems.length))}
        </Text>
      )}
    </Stack>
  );
}
