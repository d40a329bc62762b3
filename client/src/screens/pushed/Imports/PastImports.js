import {useState} from 'react';
import {Card, ListRow, QueryState, Sheet, Text} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';
import {usePastImports} from '../../../hooks/useImports';
import {ImportSummary} from './ImportSummary';

export function PastImports() {
  const format = useFormat();
  const [open, setOpen] = useState(null);
  const byline = past =>
    `${format.dateTime(past.importedAt)} · ${past.importedBy ?? IMPORTS.commandLine}`;
  return (
    <QueryState
      query={usePastImports()}
      isEmpty={({imports}) => imports.length === 0}
      empty={{icon: 'history', message: IMPORTS.noPast}}>
      {({imports}) => (
        <Card flush icon="history" title={IMPORTS.past}>
          {imports.map(past => (
            <ListRow
              key={past.id}
              divider
              title={past.source}
              subtitle={byline(past)}
              value={format.money(past.netTotal)}
              onPress={() => setOpen(past)}
            />
          ))}
          {open && (
            <Sheet title={open.source} onClose={() => setOpen(null)}>
              <Text color="muted">{byline(open)}</Text>
              <ImportSummary summary={open} />
            </Sheet>
          )}
        </Card>
      )}
    </QueryState>
  );
}
