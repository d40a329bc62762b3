import {importFile} from '../../src/services/import/index.js';
import {withContext} from '../../src/scripts/withContext.js';

// Imports a file, and is killed a moment after its nth statement has been sent.
// Unkilled, it prints how many statements the import took.
const [file, killAt] = process.argv.slice(2);

let sent = 0;

function count() {
  sent += 1;
  if (sent === Number(killAt)) {
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), 1);
  }
}

const counting = tx =>
  Object.fromEntries(
    ['query', 'rows', 'one', 'exec', 'copyIn'].map(method => [
      method,
      (...args) => {
        count();
        return tx[method](...args);
      },
    ]),
  );

await withContext(async context => {
  // The count after the work stands for the commit.
  const asOwner = work =>
    context.db.asOwner(tx => work(counting(tx)).finally(count));
  await importFile({...context, db: {...context.db, asOwner}}, file);
  console.log(sent);
});
