import {useState} from 'react';
import {
  Banner,
  Button,
  Card,
  Page,
  Text,
  showToast,
  useConfirm,
  useLeaveGuard,
} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';
import {useImport, useImportPreview} from '../../../hooks/useImports';
import {pickFile} from '../../../services/filePicker';
import {ImportActions} from './ImportActions';
import {ImportDraft} from './ImportDraft';
import {PastImports} from './PastImports';

const FILE_TYPES = '.csv,.tsv,.txt,.gz,.xlsx,.xlsm';

export function ImportsScreen() {
  const format = useFormat();
  const preview = useImportPreview();
  const importing = useImport();
  const {confirm, dialog} = useConfirm();
  const [mapping, setMapping] = useState(null);
  const draft = preview.variables;
  const leaveGuard = useLeaveGuard(
    Object.keys(draft?.options ?? {}).length > 0,
  );

  // The columns stay in view while the file is checked again.
  const check = next => {
    importing.reset();
    preview.mutate(next, {
      onSettled: (summary, error) =>
        setMapping(known =>
          [summary, error?.body, known].find(found => found?.headers),
        ),
    });
  };

  async function choose() {
    const file = await pickFile(FILE_TYPES);
    if (file) {
      setMapping(null);
      // A file that was corrected and chosen again keeps its answers.
      check({
        file,
        options: file.name === draft?.file.name ? draft.options : {},
      });
    }
  }

  async function run() {
    const {removed, removedTotal} = preview.data.invoices;
    const removal = IMPORTS.removal(
      format.number(removed),
      format.money(removedTotal),
    );
    if (removed === 0 || (await confirm(removal))) {
      importing.mutate(draft, {
        onSuccess({source}) {
          preview.reset();
          showToast(IMPORTS.done(source));
        },
      });
    }
  }

  const actions = draft && (
    <ImportActions preview={preview} importing={importing} onConfirm={run} />
  );

  return (
    <Page narrow refreshable title={IMPORTS.title} footer={actions}>
      {draft ? (
        <ImportDraft
          draft={draft}
          summary={preview.data}
          error={importing.error ?? preview.error}
          mapping={mapping}
          onChoose={choose}
          onChange={changes =>
            importing.isPending ||
            check({...draft, options: {...draft.options, ...changes}})
          }
        />
      ) : (
        <Card icon="database-import-outline" title={IMPORTS.start}>
          <Text color="muted">{IMPORTS.startHint}</Text>
          {pickFile ? (
            <Button
              title={IMPORTS.choose}
              icon="file-upload-outline"
              onPress={choose}
            />
          ) : (
            <Banner message={IMPORTS.browserOnly} />
          )}
        </Card>
      )}
      <PastImports />
      {dialog}
      {leaveGuard.dialog}
    </Page>
  );
}
