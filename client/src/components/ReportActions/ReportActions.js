import {useState} from 'react';
import {EXPORT_STRINGS, SAVED_STRINGS} from '../../constants/strings/exports';
import {IconButton} from '../Button/IconButton';
import {ViewNameSheet} from '../ViewNameSheet/ViewNameSheet';
import {ExportSheet} from './ExportSheet';

// `spec` is what POST /exports takes. A `view` adds Save view.
export function ReportActions({spec, view}) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <>
      {view && (
        <IconButton
          icon="bookmark-plus-outline"
          label={SAVED_STRINGS.saveView}
          onPress={() => setSheet('view')}
        />
      )}
      <IconButton
        icon="export-variant"
        label={EXPORT_STRINGS.export}
        onPress={() => setSheet('export')}
      />
      {sheet === 'view' && <ViewNameSheet view={view} onClose={close} />}
      {sheet === 'export' && <ExportSheet spec={spec} onClose={close} />}
    </>
  );
}
