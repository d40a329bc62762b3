import {randomBytes} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {earlier} from '../../../../common/days.js';
import {
  quarterOf,
  quarterPeriod,
  shiftQuarters,
} from '../../../../common/quarters.js';
import {ROLES} from '../../../../common/roles.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {accountByEmail, storePasswordHash} from '../../models/users.js';
import {
  changeAccount,
  issueAccount,
  unlockAccount,
} from '../accounts/administration.js';
import {hashNewPassword} from '../accounts/passwords.js';
import {importFile} from '../import/index.js';
import {listGoals, setTeamGoals} from '../team/goals.js';
import {REPS} from './customers.js';
import {MANAGED_REPS, sampleGoals} from './goals.js';
import {sampleCsv} from './invoices.js';

export const SAMPLE_COMPANY_NAME = 'Sample Fine Foods';

const QUARTERS_OF_SALES = 12;
const QUARTERS_OF_GOALS = 8;

// In this order, so that a working admin exists before the others are restored.
const ACCOUNTS = [
  {role: 'admin'},
  {role: 'analyst'},
  {role: 'manager', managedRepCodes: MANAGED_REPS.map(({code}) => code)},
  {
    role: 'rep',
    name: REPS[0].name,
    repCode: REPS[0].code,
    areas: [REPS[0].areas[0]],
  },
].map(account => ({
  email: `${account.role}@example.com`,
  name: `Sample ${ROLES[account.role].label}`,
  repCode: null,
  managedRepCodes: [],
  active: true,
  ...account,
}));

async function importUpToToday(context) {
  const to = context.today();
  const {latestInvoiceDate} = await context.db.asOwner(readSalesStatus);
  const from = latestInvoiceDate
    ? earlier(latestInvoiceDate, to)
    : quarterPeriod(shiftQuarters(quarterOf(to), -QUARTERS_OF_SALES)).from;
  const {dataDir} = context.settings;
  await mkdir(dataDir, {recursive: true, mode: 0o700});
  const file = path.join(dataDir, 'sample-invoices.csv');
  await writeFile(file, sampleCsv({from, to}));
  try {
    await importFile(context, file);
  } finally {
    await rm(file);
  }
}

// Whatever was done to an account last time, its new password signs in.
async function openAccount(context, account) {
  const password = randomBytes(9).toString('hex');
  const {db} = context;
  const known = await db.asOwner(tx => accountByEmail(tx, account.email));
  if (!known) {
    return {
      user: await issueAccount(context, {...account, password}),
      password,
    };
  }
  const {id} = known.user;
  const hash = await hashNewPassword(password, account);
  await db.asOwner(tx => storePasswordHash(tx, id, hash));
  await unlockAccount(context, {id});
  return {user: await changeAccount(context, id, account), password};
}

async function setMissingGoals(context, manager) {
  const running = quarterOf(context.today());
  for (let back = QUARTERS_OF_GOALS; back >= 0; back -= 1) {
    const quarter = shiftQuarters(running, -back);
    const setOn = new Date(`${quarterPeriod(quarter).from}T12:00Z`);
    await context.db.asUser(
      manager,
      async tx => {
        if ((await listGoals(tx, {quarter})).length === 0) {
          const goals = sampleGoals(quarter, quarter === running);
          await setTeamGoals(
            tx,
            {quarter, goals},
            earlier(setOn, context.now()),
          );
        }
      },
      {readOnly: false},
    );
  }
}

// Creates the sample company, or brings it up to today and keeps what its users
// added. Gives each role's {user, password}.
export async function prepareSample(context) {
  await importUpToToday(context);
  const logins = [];
  for (const account of ACCOUNTS) {
    logins.push(await openAccount(context, account));
  }
  const manager = logins.find(({user}) => user.role === 'manager');
  await setMissingGoals(context, manager.user);
  return logins;
}
