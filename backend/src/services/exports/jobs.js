import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import {
  findFile,
  findJob,
  findRepeatedJob,
  insertJob,
  restartJob,
} from '../../models/exportJobs.js';
import {ownRecord} from '../ownRecords.js';
import {wakeExportRunner} from './runner.js';
import {nameExport, requireExportable} from './tables/index.js';

async function startOrRestart(tx, request, key, {now, today}) {
  const at = now();
  const created = await insertJob(tx, request, key, at);
  const known = created ?? (await findRepeatedJob(tx, request, key));
  if (!known) {
    throw new UserError('This Idempotency-Key belongs to a different export.', {
      status: 409,
      code: 'key_in_use',
    });
  }
  const started = created ?? (await restartJob(tx, known.id));
  if (started) {
    const {format, spec, recipients} = request;
    await recordAudit(tx, {
      action: 'export_requested',
      subject: nameExport(spec, today()).name,
      details: {format, recipients, filters: spec.filters, isRetry: !created},
      at,
    });
  }
  return {job: started ?? known, isNew: Boolean(created)};
}

// A repeated key gives the earlier job, restarted if it had failed.
export async function requestExport(context, user, request, key) {
  const {db, today} = context;
  await db.asUser(user, tx => requireExportable(tx, request.spec, today()));
  const result = await db.asUser(
    user,
    tx => startOrRestart(tx, request, key, context),
    {readOnly: false},
  );
  wakeExportRunner(context);
  return result;
}

export const readJob = (tx, id) => ownRecord(id, () => findJob(tx, id));

export async function readJobFile(tx, id, now) {
  const {status, format} = await readJob(tx, id);
  const file = await findFile(tx, id, now);
  if (file) {
    return {...file, format};
  }
  throw status === 'pending'
    ? new UserError('The file is not ready yet.', {
        status: 409,
        code: 'not_ready',
      })
    : new UserError('This file is no longer available. Export it again.', {
        status: 410,
        code: 'gone',
      });
}
