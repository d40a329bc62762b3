import {useMutation} from '@tanstack/react-query';
import {EXPORT_STRINGS} from '../../constants/strings/exports';
import {printFile} from '../../services/files/files';
import {PdfView} from '../../services/files/PdfView';
import {Banner} from '../Banner/Banner';
import {Button} from '../Button/Button';
import {Sheet} from '../Sheet/Sheet';

export function PrintPreview({file, onClose}) {
  const printing = useMutation({mutationFn: () => printFile(file)});
  return (
    <Sheet
      list
      title={EXPORT_STRINGS.preview}
      onClose={onClose}
      footer={
        <>
          {printing.isError ? (
            <Banner tone="negative" message={EXPORT_STRINGS.notOpened} />
          ) : (
            <Banner message={EXPORT_STRINGS.printHint} />
          )}
          <Button
            title={EXPORT_STRINGS.print}
            icon="printer-outline"
            onPress={printing.mutate}
          />
        </>
      }>
      <PdfView file={file} />
    </Sheet>
  );
}
