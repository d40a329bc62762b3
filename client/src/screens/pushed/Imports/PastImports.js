import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {range} from '../../../../../common/schemas/fields.js';
import {
  Button,
  Card,
  ListRow,
  QueryState,
  Sheet,
  Text,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';
import {usePastImports} from '../../../hooks/useImports';
import {ImportSummary} from './ImportSummary';

const isReportable = ({from, to}) => !range.validate({from, to}).error;

export function PastImports() {
  const format = useFormat();
  const [open, setOpen] = useState(null);
  const navigation = useNavigation();
  const openReport = () => {
    setOpen(null);
    navigation.push(ROUTES.report, {
      groupings: ['month'],
      periodSpec: {from: open.from, to: open.to},
    });
  };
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
            <Sheet
              title={open.source}
              footer={
                isReportable(open) && (
                  <Button
                    title={IMPORTS.openReport}
                    variant="secondary"
                    onPress={openReport}
                  />
                )
              }
              onClose={() => setOpen(null)}>
              <Text color="muted">{byline(open)}</Text>
              <ImportSummary summary={open} />
            </Sheet>
          )}
        </Card>
      )}
    </QueryState>
  );
}
