import {UserError, isRefusedByDatabase} from '../../errors.js';
import {insertFile} from '../../models/exportJobs.js';
import {markMailing, removeFileOf} from '../../models/exportQueue.js';
import {writeFile} from './files/index.js';
import {mailExport} from './mailing.js';
import {readExportTable} from './tables/index.js';

const FILE_LIFE_MS = 24 * 60 * 60 * 1000;
const MAX_ATTEMPTS = 3;

const accessChanged = () =>
  new UserError('Your access changed while this export was being prepared.');

// A job comes round again only when the process that held it has died.
function requireSafeToRun({wasMailing, attempts, scope}) {
  if (wasMailing) {
    throw new UserError(
      'The server stopped while mailing, so the e-mail may have gone out. Ask a recipient before you retry.',
    );
  }
  if (attempts > MAX_ATTEMPTS) {
    throw new UserError('The server stopped while building this export.');
  }
  if (!scope) {
    throw accessChanged();
  }
}

const fileNameOf = (title, format) =>
  `${title.toLowerCase().replace(/[^a-z\d]+/g, '-')}.${format}`;

async function buildFile(context, {owner, spec, format}, signal) {
  const table = await readExportTable(context, owner, spec);
  const content = await writeFile(format, table, signal);
  return {title: table.name, name: fileNameOf(table.name, format), content};
}

// The policy takes the file only if the owner's scope is still as it was.
async function storeFile({db, now}, job, file) {
  const expiresAt = new Date(now().getTime() + FILE_LIFE_MS);
  await removeFileOf(db, job);
  await db
    .asUser(
      job.owner,
      tx => insertFile(tx, job.id, {...file, scope: job.scope, expiresAt}),
      {readOnly: false},
    )
    .catch(error => {
      throw isRefusedByDatabase(error) ? accessChanged() : error;
    });
}

// Does a claimed job, and gives its outcome: {accepted, error}.
export async function workOn(context, job, signal) {
  requireSafeToRun(job);
  const file = await buildFile(context, job, signal);
  await storeFile(context, job, file);
  const shouldMail =
    job.recipients.length > 0 && (await markMailing(context.db, job));
  return shouldMail ? mailExport(context.mailer, job, file) : {};
}
