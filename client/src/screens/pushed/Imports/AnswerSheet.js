import {View} from 'react-native';
import {ChoiceRow, Sheet} from '../../../components';

// One choice among `answers`, each {value, label}.
export function AnswerSheet({title, answers, value, onPick, onClose}) {
  return (
    <Sheet flush title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {answers.map(answer => (
          <ChoiceRow
            key={answer.label}
            title={answer.label}
            isChosen={answer.value === value}
            onPress={() => {
              onClose();
              onPick(answer.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
