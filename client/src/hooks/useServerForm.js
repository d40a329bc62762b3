import {joiResolver} from '@hookform/resolvers/joi';
import {useForm} from 'react-hook-form';
import {VALIDATION_OPTIONS} from '../../../common/schemas/fields.js';

const ALL_ERRORS = {...VALIDATION_OPTIONS, abortEarly: false};

// A form that `send` takes to the server. A refusal lands beside the field that
// it names, or else in `problem`. `prepare` shapes the values before the check.
export function useServerForm({
  schema,
  send,
  prepare = values => values,
  ...options
}) {
  const check = joiResolver(schema, ALL_ERRORS);
  const form = useForm({
    resolver: (values, ...rest) => check(prepare(values), ...rest),
    ...options,
  });
  const {errors, isSubmitting} = form.formState;
  const sendChecked = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch ({field, message}) {
      form.setError(
        field in values ? field : 'root',
        {message},
        {shouldFocus: true},
      );
    }
  });
  return {
    ...form,
    isSubmitting,
    problem: errors.root?.message,
    submit: () => isSubmitting || sendChecked(),
  };
}
