import {SIGN_IN} from '../../constants/strings/accounts';
import {FormField} from '../Field/FormField';

export const EmailField = props => (
  <FormField
    name="email"
    label={SIGN_IN.email}
    icon="email-outline"
    inputMode="email"
    autoComplete="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
