import path from 'node:path';
import {refuseUnlessWhole} from '../../services/backup/file.js';
import {restore} from '../../services/backup/index.js';
import {withContext} from '../withContext.js';

export function define(command) {
  command.argument('<file>', 'a file written by backup').action(async file => {
    await refuseUnlessWhole(file);
    const {accounts, invoices} = await withContext(
      context => restore(context, path.resolve(file)),
      {alone: true},
    );
    console.log(
      `Restored ${file}. Accounts: ${accounts}. Invoices: ${invoices}.`,
    );
  });
}
