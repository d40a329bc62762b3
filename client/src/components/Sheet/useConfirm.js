import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {STRINGS} from '../../constants/strings/shared';
import {SPACE} from '../../constants/theme';
import {Button} from '../Button/Button';
import {Text} from '../Text/Text';
import {Overlay} from './Overlay';

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = STRINGS.cancel,
  destructive,
  onAnswer,
}) {
  return (
    <Overlay centered label={title} onClose={() => onAnswer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.dialog}>
        <Text variant="header" heading={2}>
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        <Button
          title={cancelLabel}
          variant="secondary"
          onPress={() => onAnswer(false)}
        />
        <Button
          title={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      </ScrollView>
    </Overlay>
  );
}

// `await confirm({title, …})` gives the answer. The caller renders `dialog`,
// since iOS shows a dialog over a sheet only from inside that sheet.
export function useConfirm() {
  const [asked, setAsked] = useState(null);
  const confirm = useCallback(
    question => new Promise(resolve => setAsked({question, resolve})),
    [],
  );
  const answer = isConfirmed => {
    setAsked(null);
    asked.resolve(isConfirmed);
  };
  return {
    confirm,
    dialog: asked && <ConfirmDialog {...asked.question} onAnswer={answer} />,
  };
}

const styles = StyleSheet.create({dialog: {padding: SPACE.xl, gap: SPACE.md}});
