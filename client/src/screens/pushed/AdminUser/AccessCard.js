import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ROLES, needsCode} from '../../../../../common/roles.js';
import {
  Banner,
  Card,
  ChipChoice,
  FieldFrame,
  FormField,
  IconButton,
  OptionPicker,
} from '../../../components';
import {USER} from '../../../constants/strings/accounts';
import {useRepNames} from '../../../hooks/useAccounts';
import {CodesField} from './CodesField';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, {label}]) => ({
  value,
  label,
}));

function RepCodeField({control, repCode, onPick}) {
  const {nameOf, isUnknown} = useRepNames();
  const [isPicking, setPicking] = useState(false);
  const hint = isUnknown(repCode) ? USER.notImported : nameOf(repCode);
  return (
    <>
      <FormField
        control={control}
        name="repCode"
        label={USER.repCode}
        hint={repCode ? hint : USER.repCodeHint}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="account-search-outline"
            color="link"
            label={USER.pickRep}
            onPress={() => setPicking(true)}
          />
        }
      />
      {isPicking && (
        <OptionPicker
          single
          withoutNone
          dimension="rep"
          value={repCode ? [repCode] : []}
          onChange={([picked = '']) => onPick(picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function signInNote(role, account) {
  if (!needsCode(role)) {
    return USER.withoutCode;
  }
  const isPromotion = account?.lastSignInAt && !account.mfaRequired;
  return isPromotion ? USER.promoted : USER.withCode;
}

// Says, while the administrator chooses, what the account will be able to see.
export function AccessCard({form, account}) {
  const {control, setValue, formState} = form;
  const {nameOf, scopeOf} = useRepNames();
  const values = useWatch({control});
  const {role} = values;
  const setter = name => value =>
    setValue(name, value, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  return (
    <Card icon="shield-key-outline" title={USER.access}>
      <FieldFrame label={USER.role} hint={signInNote(role, account)}>
        <ChipChoice
          label={USER.role}
          options={ROLE_OPTIONS}
          value={role}
          onChange={setter('role')}
        />
      </FieldFrame>
      {role === 'rep' && (
        <RepCodeField
          control={control}
          repCode={values.repCode?.trim() ?? ''}
          onPick={setter('repCode')}
        />
      )}
      {role === 'manager' && (
        <CodesField
          control={control}
          name="managedRepCodes"
          dimension="rep"
          label={USER.managed}
          pickTitle={USER.pickManaged}
          nameOf={nameOf}
        />
      )}
      <Banner icon="eye-outline" message={scopeOf(values)} />
      <CodesField
        control={control}
        name="areas"
        dimension="area"
        label={USER.areas}
        pickTitle={USER.pickAreas}
        hint={USER.areasHint}
      />
    </Card>
  );
}
