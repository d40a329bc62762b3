import Joi from 'joi';
import {newPassword} from '../../../../common/schemas/accounts.js';
import {PASSWORD} from '../../constants/strings/accounts';
import {FormField} from '../Field/FormField';

export const newPasswordKeys = role => ({
  password: newPassword(role),
  repeated: Joi.valid(Joi.ref('password'))
    .messages({'any.only': PASSWORD.mismatch})
    .strip(),
});

export function NewPasswordFields({form, role}) {
  const shared = {
    control: form.control,
    password: true,
    icon: 'lock-outline',
    autoComplete: 'new-password',
  };
  return (
    <>
      <FormField
        {...shared}
        name="password"
        label={PASSWORD.new}
        hint={PASSWORD.rule(role)}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('repeated')}
      />
      <FormField
        {...shared}
        name="repeated"
        label={PASSWORD.repeat}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
