import pino from 'pino';
import {openDatabase} from './database/index.js';
import {createMailer} from './services/mailer.js';

// What every service may need. Tests replace the clock and the log. Without a
// mail service, `onCode({email, code})` may show one-time codes to a person.
export async function openContext(
  settings,
  {now = () => new Date(), log = pino(), onCode, ...databaseOptions} = {},
) {
  const db = await openDatabase(settings, databaseOptions);
  // Swedish writes dates as YYYY-MM-DD.
  const companyDay = new Intl.DateTimeFormat('sv', {
    timeZone: settings.company.timeZone,
  });
  return {
    settings,
    db,
    log,
    mailer: createMailer(settings),
    onCode,
    now,
    today: () => companyDay.format(now()),
    close: () => db.close(),
  };
}
