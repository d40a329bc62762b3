import path from 'node:path';
import {importOptions} from '../../../../common/schemas/imports.js';
import {validated} from '../../errors.js';
import {readRememberedChoices} from '../../models/import/history.js';
import {readFile} from './readFile.js';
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
    onProgress = () => {},
    ...options
  } = {},
) {
  const given = validated(importOptions, options);
  const spool = await openSpool(settings.dataDir);
  try {
    const file = await readFile(
      {
        filePath,
        given,
        choicesByHeaders: await readRememberedChoices(db),
        currency: settings.company.currency,
        descriptors: spool.descriptors,
      },
      onProgress,
    );
    const summary = await db.asOwner(tx =>
      storeFile(tx, {file, spool, source, user, now, onProgress}),
    );
    return {source, dryRun: given.dryRun, ...summary};
  } finally {
    await spool.close();
  }
}
