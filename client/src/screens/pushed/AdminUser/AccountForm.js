import {
  accountSchema,
  fittedToRole,
} from '../../../../../common/schemas/accounts.js';
import {
  Banner,
  Button,
  Card,
  EmailField,
  FormField,
  Page,
  useLeaveGuard,
} from '../../../components';
import {USER} from '../../../constants/strings/accounts';
import {useServerForm} from '../../../hooks/useServerForm';
import {AccessCard} from './AccessCard';

// `save(fields)` gives false when the user thought better of it.
// `account` is the stored one, if any, and `children` stand above the form.
export function AccountForm({
  title,
  saveTitle,
  values,
  account,
  save,
  onSaved,
  children,
}) {
  const form = useServerForm({
    schema: accountSchema,
    prepare: fittedToRole,
    values,
    resetOptions: {keepDirtyValues: true},
    async send(fields) {
      const saved = await save(fields);
      if (saved) {
        allowLeaving();
        onSaved(saved);
      }
    },
  });
  const {isDirty} = form.formState;
  const {dialog, allowLeaving} = useLeaveGuard(isDirty);
  return (
    <Page
      narrow
      title={title}
      footer={
        (isDirty || !account) && (
          <>
            {form.problem && <Banner tone="negative" message={form.problem} />}
            <Button
              title={saveTitle}
              loading={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        )
      }>
      {children}
      <Card icon="account-outline" title={USER.person}>
        <FormField
          control={form.control}
          name="name"
          label={USER.name}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          autoComplete="off"
          hint={USER.emailHint}
        />
      </Card>
      <AccessCard form={form} account={account} />
      {dialog}
    </Page>
  );
}
