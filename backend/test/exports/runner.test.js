import {claimNextJob, markMailing} from '../../src/models/exportQueue.js';
import {startExportRunner} from '../../src/services/exports/runner.js';
import {readExportTable} from '../../src/services/exports/tables/index.js';
import {workOn} from '../../src/services/exports/work.js';
import {openCompany} from '../support/company.js';
import {importLines} from '../support/invoices.js';
import {startMailServer} from '../support/mailServer.js';
import {signedIn} from '../support/users.js';
import {SALES} from './sales.js';
import {BY_CUSTOMER, MARCH, fileOf, settled} from './support.js';

const MINUTE_MS = 60 * 1000;

let company, smtp, http, user, stops;
beforeAll(async () => {
  smtp = await startMailServer();
  company = await openCompany({env: smtp.env});
  await importLines(company, SALES);
});
beforeEach(async () => {
  ({http, user} = await signedIn(company, {
    role: 'manager',
    managedRepCodes: ['R1'],
  }));
  smtp.mails.length = 0;
  stops = [];
});
afterEach(() => Promise.all(stops.map(stop => stop())));
afterAll(async () => {
  await company.close();
  await smtp.stop();
});

// A context of its own, as another server process on the database would have.
const startProcess = () => stops.push(startExportRunner({...company.context}));

async function queue(recipient = 'a@example.com') {
  const request = {format: 'xlsx', spec: BY_CUSTOMER, recipients: [recipient]};
  return (await http.post('/exports').send(request).expect(201)).body;
}

// As a process does that then dies, and lets its claim lapse.
async function claimAndDie() {
  const {db, now} = company.context;
  const job = await claimNextJob(db, {
    now: now(),
    until: now(),
    jobsPerOwner: 2,
  });
  company.clock.advance(MINUTE_MS);
  return job;
}

test('a job waits for a server, and its file is not ready before', async () => {
  const job = await queue();
  await fileOf(http, job).expect(409);
  startProcess();
  expect(await settled(http, job)).toMatchObject({status: 'sent'});
});

test('several processes mail each job once', async () => {
  const recipients = [1, 2, 3, 4, 5].map(number => `r${number}@example.com`);
  const jobs = await Promise.all(recipients.map(queue));
  [1, 2, 3].forEach(startProcess);
  await Promise.all(jobs.map(job => settled(http, job)));
  expect(smtp.mails.flatMap(mail => mail.recipients).sort()).toEqual(
    recipients,
  );
});

test('a server that stops hands its job back to the next', async () => {
  const job = await queue();
  const {db} = company.context;
  const stop = startExportRunner({...company.context});
  const claims = () =>
    db.ownerRows('select from export_jobs where claim is not null');
  while ((await claims()).length === 0) {
    expect(smtp.mails).toEqual([]);
  }
  await stop();
  expect(await claims()).toEqual([]);
  startProcess();
  expect(await settled(http, job)).toMatchObject({status: 'sent'});
  expect(smtp.mails).toHaveLength(1);
});

test('a job is taken over from a process that died, which then cannot mail it', async () => {
  const job = await queue();
  const lost = await claimAndDie();
  startProcess();
  expect(await settled(http, job)).toMatchObject({status: 'sent'});
  expect(await markMailing(company.context.db, lost)).toBe(false);
  expect(smtp.mails).toHaveLength(1);
});

test('a job that died while mailing fails, and is not mailed again unasked', async () => {
  const job = await queue();
  await markMailing(company.context.db, await claimAndDie());
  startProcess();
  expect(await settled(http, job)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('may have gone out'),
  });
  expect(smtp.mails).toEqual([]);
});

test('a job that keeps killing its process fails in the end', async () => {
  const job = await queue();
  for (let deaths = 0; deaths < 3; deaths += 1) {
    await claimAndDie();
  }
  startProcess();
  expect(await settled(http, job)).toMatchObject({status: 'failed'});
});

test('nothing is kept or mailed when the scope changes during the build', async () => {
  const job = await queue();
  const claimed = await claimAndDie();
  const admin = await signedIn(company, {role: 'admin'});
  await admin.http
    .patch(`/admin/users/${user.id}`)
    .send({managedRepCodes: []})
    .expect(200);
  await expect(workOn(company.context, claimed)).rejects.toThrow(
    'Your access changed',
  );
  expect(smtp.mails).toEqual([]);
  startProcess();
  await settled(http, job);
});

test('an import between two pages of lines fails the export', async () => {
  const {context} = company;
  let reads = 0;
  const db = {
    async asUser(...args) {
      reads += 1;
      if (reads === 3) {
        await importLines(company, [{net_amount: 1}]);
      }
      return context.db.asUser(...args);
    },
  };
  const spec = {kind: 'lines', metric: 'netSales', filters: {}, ...MARCH};
  await expect(readExportTable({...context, db}, user, spec)).rejects.toThrow(
    'An import changed the sales',
  );
});

test('expired files are deleted', async () => {
  const job = await queue();
  startProcess();
  await settled(http, job);
  const files = () => company.context.db.ownerRows('select from export_files');
  expect(await files()).not.toEqual([]);
  company.clock.advance(24 * 60 * MINUTE_MS);
  await startExportRunner({...company.context})();
  expect(await files()).toEqual([]);
});
