import {useState} from 'react';
import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {useExportFile} from '../../hooks/useExports';
import {useOffline} from '../../hooks/useOffline';
import {
  previewsBeforePrinting,
  printFile,
  shareFile,
} from '../../services/files/files';
import {Button} from '../Button/Button';
import {ExportStatus} from './ExportStatus';
import {PrintPreview} from './PrintPreview';

export function FileActions({spec, format, onMail}) {
  const {isOffline} = useOffline();
  const [preview, setPreview] = useState(null);
  const exporting = useExportFile(spec);
  const disabled = isOffline || exporting.isPending;

  const share = () => exporting.mutate({format, deliver: shareFile});
  const print = () =>
    exporting.mutate({
      format: 'pdf',
      deliver: previewsBeforePrinting()
        ? async file => setPreview(file)
        : printFile,
    });

  return (
    <>
      <ExportStatus
        mutation={exporting}
        pendingMessage={EXPORT_STRINGS.preparing}
        onRetry={() => exporting.mutate(exporting.variables)}
      />
      <Button
        title={EXPORT_STRINGS.share}
        icon="tray-arrow-down"
        disabled={disabled}
        onPress={share}
      />
      <Button
        title={EXPORT_STRINGS.print}
        icon="printer-outline"
        variant="secondary"
        disabled={disabled}
        onPress={print}
      />
      <Button
        title={EXPORT_STRINGS.email}
        icon="email-outline"
        variant="secondary"
        disabled={disabled}
        onPress={onMail}
      />
      {preview && (
        <PrintPreview file={preview} onClose={() => setPreview(null)} />
      )}
    </>
  );
}
