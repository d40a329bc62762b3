import {useState} from 'react';
import {
  HEADINGS_COLUMN,
  IMPORT_FIELDS,
  unusedHeaders,
} from '../../../../../common/importFields.js';
import {Button, Card, ListRow} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {AnswerSheet} from './AnswerSheet';

const columnLabel = header =>
  header === HEADINGS_COLUMN ? IMPORTS.headings : header || IMPORTS.noColumn;

export function ColumnChoices({mapping, onOpenField}) {
  const [showsAll, setShowsAll] = useState(false);
  const {columns} = mapping;
  const unused = unusedHeaders(mapping);
  return (
    <Card
      flush
      icon="table-column"
      title={IMPORTS.columns}
      caption={[
        IMPORTS.columnsHint,
        unused.length > 0 && IMPORTS.unused(unused),
      ]
        .filter(Boolean)
        .join(' ')}>
      {Object.entries(IMPORT_FIELDS)
        .filter(([field, {required}]) => showsAll || required || columns[field])
        .map(([field, {label, required}]) => (
          <ListRow
            key={field}
            divider
            title={label}
            value={
              required && !columns[field]
                ? IMPORTS.missingColumn
                : columnLabel(columns[field])
            }
            onPress={() => onOpenField(field)}
          />
        ))}
      {!showsAll && (
        <Button
          title={IMPORTS.allFields}
          variant="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

export function ColumnSheet({field, mapping, ...sheet}) {
  const {label, required} = IMPORT_FIELDS[field];
  const headers = [
    ...mapping.headers,
    ...(required ? [] : [HEADINGS_COLUMN, '']),
  ];
  return (
    <AnswerSheet
      title={label}
      answers={headers.map(value => ({value, label: columnLabel(value)}))}
      value={mapping.columns[field] ?? ''}
      {...sheet}
    />
  );
}
