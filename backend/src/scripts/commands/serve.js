import {hasAccounts} from '../../models/installation.js';
import {printCode} from '../printCode.js';
import {serveUntilStopped} from '../serveUntilStopped.js';
import {withContext} from '../withContext.js';

// In a checkout, which npm starts, the command is not on the PATH.
const RUNNER = process.env.npm_lifecycle_event ? 'npx ' : '';
const FIRST_ADMIN = `
There is no account yet. Issue the first administrator, from this folder:
  ${RUNNER}sales-reporting user add --role admin --email you@example.com --name "Your Name"`;

const NO_MAIL = `
No mail service is set up (SMTP_URL), so staff cannot get their one-time codes.`;

const serve = context =>
  serveUntilStopped(context, async url => {
    console.log(`Sales Reporting is serving at ${url}/app/`);
    if (!context.mailer.isConfigured && !context.onCode) {
      console.log(NO_MAIL);
    }
    if (!(await hasAccounts(context.db))) {
      console.log(FIRST_ADMIN);
    }
  });

export function define(command) {
  // Codes are for a person at a terminal, and never for a log.
  const onCode = process.stdout.isTTY ? printCode : undefined;
  command.action(() => withContext(serve, {isServer: true, onCode}));
}
