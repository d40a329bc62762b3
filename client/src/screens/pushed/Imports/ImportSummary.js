import {skippedText} from '../../../../../common/importFields.js';
import {Banner, Row, Stack, Text} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';

// The figures to tie to the ledger, of a preview or of a past import.
export function ImportSummary({summary}) {
  const format = useFormat();
  const {invoices} = summary;
  const facts = {
    dates: summary.from && format.period(summary),
    lines: format.number(summary.lineCount),
    added: format.number(invoices.added),
    replaced: format.number(invoices.replaced),
    unchanged: format.number(invoices.unchanged),
    removed: format.number(invoices.removed),
    removedTotal: invoices.removed > 0 && format.money(invoices.removedTotal),
    skipped: skippedText(summary.skipped) || IMPORTS.summary.none,
    returns: format.money(summary.returnsTotal),
    netTotal: format.money(summary.netTotal),
  };
  return (
    <Stack gap="sm">
      {Object.entries(facts)
        .filter(([, text]) => text)
        .map(([name, text]) => (
          <Row key={name} gap="md">
            <Text color="muted">{IMPORTS.summary[name]}</Text>
            <Stack grow>
              <Text
                digits
                align="right"
                variant={name === 'netTotal' ? 'section' : 'body'}>
                {text}
              </Text>
            </Stack>
          </Row>
        ))}
      {summary.notes.map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
    </Stack>
  );
}
