import path from 'node:path';
import {importOptions} from '../../../../common/schemas/imports.js';
import {validated} from '../../errors.js';
import {readRememberedChoices} from '../../models/import/history.js';
import {readFile, withMapping} from './readFile.js';
import {readInThread} from './readInThread.js';
import {openSpool} from './spool.js';
import {storeFile} from './storeFile.js';

// Loads a CSV or XLSX file whole, and gives its summary, or refuses it whole.
// Beside these, `options` are those of common/schemas/imports.js.
export async function importFile(
  {db, settings, now},
  filePath,
  {
    source = path.basename(filePath),
    user,
    inThread = false,
    onProgress = () => {},
    ...options
  } = {},
) {
  const given = validated(importOptions, options);
  const spool = await openSpool(settings.dataDir);
  try {
    const file = await (inThread ? readInThread : readFile)(
      {
        filePath,
        given,
        choicesByHeaders: await readRememberedChoices(db),
        currency: settings.company.currency,
        timeZone: settings.company.timeZone,
        descriptors: spool.descriptors,
      },
      onProgress,
    );
    const summary = await db
      .asOwner(tx =>
        storeFile(tx, {file, spool, source, user, now, onProgress}),
      )
      .catch(withMapping(file));
    return {source, dryRun: given.dryRun, ...summary};
  } finally {
    await spool.close();
  }
}
