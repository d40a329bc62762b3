import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {FormField} from '../Field/FormField';
import {ExportStatus} from './ExportStatus';

export const MailFields = ({mailing, control, send}) => (
  <>
    <ExportStatus
      mutation={mailing}
      pendingMessage={EXPORT_STRINGS.sending}
      onRetry={send}
    />
    <FormField
      control={control}
      name="recipients"
      label={EXPORT_STRINGS.recipients}
      hint={EXPORT_STRINGS.recipientsHint}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      multiline
    />
    <FormField
      control={control}
      name="note"
      label={EXPORT_STRINGS.note}
      multiline
    />
  </>
);
