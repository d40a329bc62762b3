import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {earlier, isDay, later} from '../../../../../common/days.js';
import {
  VALIDATION_OPTIONS,
  range,
} from '../../../../../common/schemas/fields.js';
import {Banner, Button, Field, Sheet, Stack, Text} from '../../../components';
import {PERIODS, REPORTS} from '../../../constants/strings/reports';
import {useLayout} from '../../../hooks/useLayout';
import {RangeCalendar} from './RangeCalendar';

const ENDS = ['from', 'to'];

// The shared rule names the fields as the API does.
const withFieldLabels = message =>
  message.replace(/\b(from|to)\b/g, end => PERIODS[end]);

export function RangeSheet({period, onApply, onClose}) {
  const {isCramped} = useLayout();
  const [draft, setDraft] = useState(period);
  const [focusDay, setFocusDay] = useState(period.from);
  const [wasApplied, setApplied] = useState(false);
  const {error} = range.validate(draft, VALIDATION_OPTIONS);
  const hasBothDays = ENDS.every(end => isDay(draft[end]));
  const awaitsLastDay = isDay(draft.from) && draft.to === '';

  const pick = day => {
    setApplied(false);
    setDraft(
      awaitsLastDay
        ? {from: earlier(draft.from, day), to: later(draft.from, day)}
        : {from: day, to: ''},
    );
  };
  const type = (end, text) => {
    setDraft({...draft, [end]: text.trim()});
    if (isDay(text)) {
      setFocusDay(text);
    }
  };
  const apply = () => (error ? setApplied(true) : onApply(draft));

  return (
    <Sheet
      title={PERIODS.custom}
      dirty={ENDS.some(end => draft[end] !== period[end])}
      footer={
        <>
          {error && hasBothDays && (
            <Banner tone="negative" message={withFieldLabels(error.message)} />
          )}
          <Button title={REPORTS.apply} onPress={apply} />
        </>
      }
      onClose={onClose}>
      <Stack style={!isCramped && styles.beside}>
        {ENDS.map(end => (
          <Stack key={end} grow={!isCramped}>
            <Field
              label={PERIODS[end]}
              value={draft[end]}
              placeholder={PERIODS.dayPattern}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              maxLength={PERIODS.dayPattern.length}
              error={
                wasApplied && !isDay(draft[end]) ? PERIODS.badDay : undefined
              }
              onChangeText={text => type(end, text)}
              onSubmitEditing={apply}
            />
          </Stack>
        ))}
      </Stack>
      <Stack gap="xs">
        <Text variant="caption" color="muted" align="center" role="status">
          {awaitsLastDay ? PERIODS.pickLast : PERIODS.pickFirst}
        </Text>
        <RangeCalendar
          key={focusDay}
          {...draft}
          focusDay={focusDay}
          onPick={pick}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({beside: {flexDirection: 'row'}});
