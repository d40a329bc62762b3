import {skippedText} from '../../../../../common/importWords.js';
import {Banner, Stack} from '../../../components';
import {IMPORTS} from '../../../constants/strings/importer';
import {useFormat} from '../../../hooks/useFormat';
import {FactRow} from '../../shared/FactRow';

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
          <FactRow
            key={name}
            label={IMPORTS.summary[name]}
            value={text}
            isTotal={name === 'netTotal'}
          />
        ))}
      {summary.notes.map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
    </Stack>
  );
}
