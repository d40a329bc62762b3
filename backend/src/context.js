import pino from 'pino';
import {openDatabase} from './database/index.js';
import {createMailer} from './services/mailer.js';

// What every service may need. Tests replace the clock and the log.
export async function openContext(
  settings,
  {now = () => new Date(), log = pino(), ...databaseOptions} = {},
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
    now,
    today: () => companyDay.format(now()),
    close: () => db.close(),
  };
}
