import {useController} from 'react-hook-form';
import {Field} from './Field';

// A Field bound to a react-hook-form `control`.
export function FormField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
