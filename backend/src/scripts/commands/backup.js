import path from 'node:path';
import {backUp} from '../../services/backup/index.js';
import {withContext} from '../withContext.js';

export function define(command) {
  command
    .argument('<file>', 'the file to write; an earlier backup is replaced')
    .action(async file => {
      const {accounts, invoices} = await withContext(context =>
        backUp(context, path.resolve(file)),
      );
      console.log(
        `Backed up to ${file}. Accounts: ${accounts}. Invoices: ${invoices}.`,
      );
    });
}
