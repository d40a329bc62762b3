import {IMPORT_CHOICES} from '../../../common/importChoices.js';
import {unusedHeaders} from '../../../common/importFields.js';
import {problemText, skippedText} from '../../../common/importWords.js';
import {CELL_TYPES} from '../services/exports/files/cellTypes.js';
import {printable} from './printable.js';

const STEPS = {
  checking: 'checking invoices',
  storing: 'storing invoices',
  summing: 'updating reports',
};
const QUIET_MS = 2000;
const EVERY_MS = {terminal: 200, log: 10000};

const count = number => number.toLocaleString('en');

const linesOf = lines => lines.filter(Boolean).map(printable).join('\n');

function choicesText(choices) {
  const settled = Object.entries(IMPORT_CHOICES).flatMap(([name, {answers}]) =>
    answers
      .filter(({value}) => value && value === choices[name])
      .map(({flag}) => flag),
  );
  return [
    choices.sheet ? `sheet "${choices.sheet}"` : choices.encoding,
    ...settled,
  ].join('  ');
}

function columnsText({columns, headers}) {
  const renamed = Object.entries(columns).map(([field, header]) =>
    field === header ? field : `${field}=${header}`,
  );
  const unused = unusedHeaders({headers, columns});
  return (
    renamed.join(', ') +
    (unused.length > 0 ? `; not used: ${unused.join(', ')}` : '')
  );
}

export function summaryText(summary, currency) {
  const {source, dryRun, invoices, from, to, skipped} = summary;
  const money = cents => `${CELL_TYPES.money.toText(cents)} ${currency}`;
  const changes = ['added', 'replaced', 'unchanged', 'removed'].map(
    change => `${count(invoices[change])} ${change}`,
  );
  const facts = {
    Invoices: changes.join(', '),
    Lines: count(summary.lineCount),
    Dates: from && `${from} to ${to}`,
    'Net total': money(summary.netTotal),
    Returns: summary.returnsTotal && money(summary.returnsTotal),
    'Removed total': invoices.removed && money(invoices.removedTotal),
    'Rows skipped': skippedText(skipped) || 'none',
    Columns: columnsText(summary),
    'Read as': choicesText(summary.choices),
  };
  return linesOf([
    dryRun
      ? `Dry run of ${source}: nothing was changed.`
      : `Imported ${source}.`,
    ...Object.entries(facts).map(
      ([label, text]) => text && `  ${label.padEnd(15)}${text}`,
    ),
    ...summary.notes.map(note => `  Note: ${note}`),
  ]);
}

export function refusalText(source, {message, details}) {
  const {problems = [], problemCount, question, unclearField} = details;
  return linesOf([
    `${source}: ${message}`,
    ...problems.map(problem => `  ${problemText(problem)}`),
    problemCount > problems.length &&
      `  … and ${count(problemCount - problems.length)} more.`,
    question &&
      `Say which with ${question.answers.map(({flag}) => flag).join('  or  ')}`,
    unclearField && `Name its column with --map ${unclearField}=Header`,
  ]);
}

// A terminal gets one line that changes, and a log a line now and then. A quick
// import shows none.
export function progressPrinter(source, stream) {
  const startedAt = Date.now();
  let shown = {at: 0};
  const clear = () => stream.isTTY && stream.write('\r\x1b[K');
  return {
    clear,
    show({step, rows, share}) {
      const now = Date.now();
      const isDue =
        step !== shown.step ||
        now - shown.at >= EVERY_MS[stream.isTTY ? 'terminal' : 'log'];
      if (isDue && (stream.isTTY || now - startedAt >= QUIET_MS)) {
        shown = {step, at: now};
        const text =
          STEPS[step] ??
          `${count(rows)} rows read${share ? ` (${Math.floor(share * 100)}%)` : ''}`;
        clear();
        stream.write(
          `${printable(source)}: ${text}${stream.isTTY ? '' : '\n'}`,
        );
      }
    },
  };
}
