import {MAX_EXPORT_LINES} from '../../../../../common/limits.js';
import {MESSAGES} from '../../../../../common/messages.js';
import {UserError} from '../../../errors.js';
import {readSalesVersion} from '../../../models/salesStatus.js';
import {comparisonExport} from './comparison.js';
import {linesExport} from './lines.js';
import {reportExport} from './report.js';
import {teamExport} from './team.js';

const KINDS = {
  report: reportExport,
  compare: comparisonExport,
  lines: linesExport,
  team: teamExport,
};

// `name` tells one export from another: in a footer, a subject or the audit log.
export function nameExport(spec, today) {
  const {title, period} = KINDS[spec.kind].headingOf(spec, today);
  return {title, name: `${title}, ${period}`};
}

// Also refuses whatever the screen's own call would refuse.
export async function requireExportable(tx, spec, today) {
  if ((await KINDS[spec.kind].countRows(tx, spec, today)) > MAX_EXPORT_LINES) {
    throw new UserError(MESSAGES.exportTooLarge, {
      status: 413,
      code: 'too_large',
    });
  }
}

// Gives several transactions that all see the same sales.
function steadyReader(db, user) {
  let version;
  return work =>
    db.asUser(user, async tx => {
      const current = await readSalesVersion(tx);
      version ??= current;
      if (current !== version) {
        throw new UserError('An import changed the sales during the export.');
      }
      return work(tx);
    });
}

export async function readExportTable({db, settings, today}, user, spec) {
  const read = steadyReader(db, user);
  const day = today();
  await read(tx => requireExportable(tx, spec, day));
  const table = await KINDS[spec.kind].readTable(read, spec, day);
  const {company} = settings;
  return {
    ...nameExport(spec, day),
    ...table,
    origin: `${company.name} · Amounts in ${company.currency} · Exported by ${user.name} on ${day}`,
    notes: table.notes.filter(Boolean),
  };
}
