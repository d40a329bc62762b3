import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Chip, ChipRow, FieldFrame, OptionPicker} from '../../../components';

// Imported codes of one dimension, as chips with a picker to add more.
export function CodesField({
  control,
  name,
  dimension,
  label,
  pickTitle,
  hint,
  nameOf = code => code,
}) {
  const {field, fieldState} = useController({control, name});
  const [isPicking, setPicking] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow>
        {field.value.map(code => (
          <Chip
            key={code}
            removable
            title={nameOf(code)}
            onPress={() =>
              field.onChange(field.value.filter(other => other !== code))
            }
          />
        ))}
        <Chip icon="plus" title={pickTitle} onPress={() => setPicking(true)} />
      </ChipRow>
      {isPicking && (
        <OptionPicker
          withoutNone
          dimension={dimension}
          title={label}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
