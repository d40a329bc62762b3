import {hasAccounts} from '../../models/installation.js';
import {serveUntilStopped} from '../serveUntilStopped.js';
import {withContext} from '../withContext.js';

// In a checkout, which npm starts, the command is not on the PATH.
const RUNNER = process.env.npm_lifecycle_event ? 'npx ' : '';
const FIRST_ADMIN = `
There is no account yet. Issue the first administrator, from this folder:
  ${RUNNER}sales-reporting user add --role admin --email you@example.com --name "Your Name"`;

const serve = context =>
  serveUntilStopped(context, async url => {
    console.log(`Sales Reporting is serving at ${url}/app/`);
    if (!(await hasAccounts(context.db))) {
      console.log(FIRST_ADMIN);
    }
  });

export function define(command) {
  command.action(() => withContext(serve, {isServer: true}));
}
