import {recordAudit} from '../../models/audit.js';
import {resolveMentions} from '../../models/import/codes.js';
import {recordImport, rememberChoices} from '../../models/import/history.js';
import {
  matchStoredInvoices,
  planChanges,
  storeInvoices,
} from '../../models/import/invoices.js';
import {
  forgetUninvoiced,
  noteOutgoingWordings,
  refreshNames,
} from '../../models/import/names.js';
import {dropSignedLines, readFileTotals} from '../../models/import/signs.js';
import {gatherInvoices, loadStagedFile} from '../../models/import/staging.js';
import {
  beginSalesChange,
  finishSalesChange,
} from '../../models/salesChanges.js';
import {refuseClashes, refuseLinesAtOdds} from './checkInvoices.js';
import {BIT} from './filledColumns.js';
import {settleSigns} from './settleSigns.js';

function notesOn(file, {hasCost}) {
  const hasLines = file.hasBlankCost || hasCost;
  const showsReturns = file.offeredColumns & (BIT.qty | BIT.is_return);
  return [
    ...file.notes,
    !hasLines && 'The file has no invoice lines.',
    hasLines &&
      !hasCost &&
      'The file has no cost, so profit and margin that include it show "—".',
    hasLines &&
      !showsReturns &&
      'The file has no quantity, so none of its lines counts as a return or a placement.',
  ].filter(Boolean);
}

// Checks the staged file against itself and the stored invoices, and sums up
// what storing it would do.
async function examine(tx, file) {
  const {given, remembered} = file;
  const yearlyNumbers = given.yearlyNumbers ?? remembered.yearlyNumbers;
  await resolveMentions(tx);
  await gatherInvoices(tx, {yearlyNumbers});
  await refuseLinesAtOdds(tx, file);
  const {hasCost, ...signs} = await settleSigns(tx, file);
  await matchStoredInvoices(tx, {yearlyNumbers});
  await refuseClashes(tx, file, {hasCost});
  return {
    invoices: await planChanges(tx, given),
    ...(await readFileTotals(tx)),
    skipped: file.skipped,
    headers: file.headers,
    columns: file.columns,
    choices: {...file.formats, ...signs, yearlyNumbers},
    replacePeriod: given.replacePeriod,
    notes: notesOn(file, {hasCost}),
  };
}

// The sign of credits is kept only when someone gave it: otherwise each file's
// own credits decide.
function choicesToRemember({given, remembered, map}, {choices}) {
  const {negate, blankCost, yearlyNumbers} = choices;
  return {
    map,
    dateOrder: choices.dateOrder ?? remembered.dateOrder,
    decimal: choices.decimal ?? remembered.decimal,
    credits: given.credits ?? remembered.credits,
    negate,
    blankCost,
    yearlyNumbers,
  };
}

// `file` is what readFile found, and `spool` holds its rows.
export async function storeFile(
  tx,
  {file, spool, source, user, now, onProgress},
) {
  onProgress({step: 'checking'});
  await beginSalesChange(tx);
  if (file.given.dryRun) {
    await tx.exec('savepoint before_dry_run');
  }
  await loadStagedFile(tx, spool.chunksOf);
  const summary = await examine(tx, file);
  if (file.given.dryRun) {
    await tx.exec('rollback to before_dry_run');
    return summary;
  }
  onProgress({step: 'storing'});
  await noteOutgoingWordings(tx);
  await storeInvoices(tx);
  await dropSignedLines(tx);
  await refreshNames(tx);
  onProgress({step: 'summing'});
  const importedAt = now().toISOString();
  await finishSalesChange(tx, {source, refreshedAt: importedAt});
  await forgetUninvoiced(tx);
  await rememberChoices(tx, file.headersKey, choicesToRemember(file, summary));
  const {id} = await recordImport(tx, {source, importedAt, user, summary});
  await recordAudit(tx, {
    action: 'import_finished',
    subject: source,
    details: {
      lines: summary.lineCount,
      ...summary.invoices,
      total: summary.netTotal,
    },
    at: now(),
    actor: user,
  });
  return {id, importedAt, ...summary};
}
