import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {useOffline} from '../../hooks/useOffline';
import {Button} from '../Button/Button';
import {FormField} from '../Field/FormField';
import {ExportStatus} from './ExportStatus';

export const MailFields = ({control}) => (
  <>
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

export const MailActions = ({mailing, send}) => (
  <>
    <ExportStatus
      mutation={mailing}
      pendingMessage={EXPORT_STRINGS.sending}
      onRetry={send}
    />
    <Button
      title={EXPORT_STRINGS.send}
      icon="send"
      loading={mailing.isPending}
      disabled={useOffline().isOffline}
      onPress={send}
    />
  </>
);
