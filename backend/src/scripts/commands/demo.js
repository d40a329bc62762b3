import {ROLES} from '../../../../common/roles.js';
import {readSettings} from '../../config/settings.js';
import {
  SAMPLE_COMPANY_NAME,
  prepareSample,
} from '../../services/sample/index.js';
import {printCode} from '../printCode.js';
import {serveUntilStopped} from '../serveUntilStopped.js';
import {withContext} from '../withContext.js';

const HELP = `
The sample lives in ./demo-data. Each run brings it up to today and gives new
passwords. Delete the folder to start afresh. Set PORT for another port than 4000.`;

// No other setting is read, so the demo cannot reach real data, a mail service
// or the network.
const demoSettings = ({PORT, WEB_DIR}) =>
  readSettings({
    PORT,
    WEB_DIR,
    DATA_DIR: 'demo-data',
    COMPANY_NAME: SAMPLE_COMPANY_NAME,
  });

const loginLine = ({user, password}) =>
  `  ${ROLES[user.role].label.padEnd(15)}${user.email.padEnd(21)}${password}`;

const demo = context =>
  serveUntilStopped(context, async url => {
    console.log('Preparing the sample company…');
    const logins = await prepareSample(context);
    console.log(`
${SAMPLE_COMPANY_NAME}, an invented wholesaler, is at ${url}/app/

${logins.reverse().map(loginLine).join('\n')}

Staff also need a one-time code, which appears here. Ctrl+C stops the demo.`);
  });

export function define(command) {
  command.addHelpText('after', HELP).action(() =>
    withContext(demo, {
      settings: demoSettings(process.env),
      isServer: true,
      onCode: printCode,
    }),
  );
}
