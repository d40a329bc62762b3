import {useState} from 'react';
import {Button, Card, Loading} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {ColumnChoices, ColumnSheet} from './ColumnChoices';
import {ImportSummary} from './ImportSummary';
import {ReadingChoices} from './ReadingChoices';
import {Refusal} from './Refusal';

// A chosen file before it is confirmed. `onChange` takes changed options.
export function ImportDraft({
  draft,
  summary,
  error,
  mapping,
  onChoose,
  onChange,
}) {
  const [openField, setOpenField] = useState(null);
  const {file, options} = draft;
  return (
    <>
      <Card
        icon="file-table-outline"
        title={file.name}
        caption={IMPORTS.preview}>
        {error && (
          <Refusal
            error={error}
            onChange={onChange}
            onOpenField={setOpenField}
          />
        )}
        {summary && <ImportSummary summary={summary} />}
        {!summary && !error && <Loading />}
        <Button
          compact
          title={IMPORTS.chooseOther}
          variant="secondary"
          onPress={onChoose}
        />
      </Card>
      {mapping && (
        <ColumnChoices mapping={mapping} onOpenField={setOpenField} />
      )}
      <ReadingChoices options={options} summary={summary} onChange={onChange} />
      {openField && (
        <ColumnSheet
          field={openField}
          mapping={mapping}
          onPick={header =>
            onChange({map: {...options.map, [openField]: header}})
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
