import {useState} from 'react';
import {EXPORT_FORMATS} from '../../../../common/exportFormats.js';
import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {STRINGS} from '../../constants/strings/shared';
import {useOffline} from '../../hooks/useOffline';
import {Banner} from '../Banner/Banner';
import {Button} from '../Button/Button';
import {Segmented} from '../Segmented/Segmented';
import {Sheet} from '../Sheet/Sheet';
import {FileActions} from './FileActions';
import {MailFields} from './MailFields';
import {useMailForm} from './useMailForm';

const FORMATS = Object.entries(EXPORT_FORMATS).map(([value, {label}]) => ({
  value,
  label,
}));

export function ExportSheet({spec, onClose}) {
  const {isOffline} = useOffline();
  const [format, setFormat] = useState('xlsx');
  const [isMailing, setMailing] = useState(false);
  const mail = useMailForm(spec, format);
  const title = isMailing ? EXPORT_STRINGS.email : EXPORT_STRINGS.export;

  if (mail.mailing.isSuccess) {
    return (
      <Sheet
        title={title}
        footer={<Button title={STRINGS.done} onPress={onClose} />}
        onClose={onClose}>
        <Banner
          tone="positive"
          message={EXPORT_STRINGS.sent(mail.mailing.variables.recipients)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      dirty={mail.hasUnsentText}
      footer={
        isMailing && (
          <Button
            title={EXPORT_STRINGS.send}
            icon="send"
            loading={mail.mailing.isPending}
            disabled={isOffline}
            onPress={mail.send}
          />
        )
      }
      onClose={onClose}>
      <Segmented
        label={EXPORT_STRINGS.format}
        options={FORMATS}
        value={format}
        onChange={setFormat}
      />
      {isMailing ? (
        <MailFields {...mail} />
      ) : (
        <FileActions
          spec={spec}
          format={format}
          onMail={() => setMailing(true)}
        />
      )}
    </Sheet>
  );
}
