import {importLines} from '../support/invoices.js';
import {startMailServer} from '../support/mailServer.js';
import {signedIn} from '../support/users.js';
import {SALES} from './sales.js';
import {
  BY_CUSTOMER,
  finishedJob,
  openExportingCompany,
  readSheet,
  settled,
} from './support.js';

const [A, B] = ['a@example.com', 'b@example.com'];

let company, smtp, http, user;
beforeAll(async () => {
  smtp = await startMailServer();
  company = await openExportingCompany({env: smtp.env});
  await importLines(company, SALES);
});
beforeEach(async () => {
  ({http, user} = await signedIn(company, {role: 'analyst'}));
  smtp.mails.length = 0;
  smtp.rejected.clear();
});
afterAll(async () => {
  await company.close();
  await smtp.stop();
});

const KEY = {'Idempotency-Key': 'first'};
const post = request =>
  http
    .post('/exports')
    .set(KEY)
    .send({format: 'xlsx', spec: BY_CUSTOMER, ...request});
const mailTo = recipients => finishedJob(http, {recipients}, KEY);
const envelopes = () => smtp.mails.map(mail => mail.recipients);

test('a job goes from pending to sent, once to each address', async () => {
  const note = '<b>March</b>\r\nBcc: other@example.com';
  const {body} = await post({
    recipients: [A, ' A@Example.com ', B],
    note,
  }).expect(201);
  expect(body).toMatchObject({
    ownerId: user.id,
    format: 'xlsx',
    recipients: [A, B],
    status: 'pending',
    error: null,
    createdAt: '2026-04-15T12:00:00.000Z',
  });
  expect(await settled(http, body)).toMatchObject({status: 'sent'});
  expect(envelopes()).toEqual([[A, B]]);
  const [{subject, text, html, replyTo, attachments}] = smtp.mails;
  expect(subject).toBe('Net sales by customer, 2026-03-01 to 2026-03-31');
  expect(text).toContain('<b>March</b>\nBcc: other@example.com');
  expect(html).toBe(false);
  expect(replyTo.value[0].address).toBe(user.email);
  expect(attachments[0].filename).toBe(
    'net-sales-by-customer-2026-03-01-to-2026-03-31.xlsx',
  );
  expect((await readSheet(attachments[0].content)).footer[0][2]).toBe(1250.55);
});

test('a repeated key never mails twice, even at the same moment', async () => {
  const jobs = await Promise.all([1, 2, 3, 4, 5].map(() => mailTo([A])));
  const later = await post({recipients: [A]}).expect(200);
  expect(later.body.status).toBe('sent');
  expect(new Set([...jobs, later.body].map(job => job.id)).size).toBe(1);
  expect(envelopes()).toEqual([[A]]);
  await post({recipients: [B]}).expect(409);
});

test('with the mail service down it fails, and the same call retries it', async () => {
  await smtp.stop();
  const failed = await mailTo([A]);
  await smtp.start();
  expect(failed).toMatchObject({
    status: 'failed',
    error: 'The mail service could not be reached.',
  });
  expect(await mailTo([A])).toMatchObject({
    id: failed.id,
    status: 'sent',
    error: null,
  });
  expect(envelopes()).toEqual([[A]]);
});

test('a rejected recipient is named, and a retry mails only that one', async () => {
  smtp.rejected.add(B);
  expect(await mailTo([A, B])).toMatchObject({
    status: 'failed',
    error: expect.stringContaining(`rejected ${B}.`),
    delivered: [A],
  });
  expect(await mailTo([A, B])).toMatchObject({
    status: 'failed',
    error: `The mail service rejected ${B}.`,
  });
  smtp.rejected.clear();
  expect(await mailTo([A, B])).toMatchObject({
    status: 'sent',
    delivered: [A, B],
  });
  expect(envelopes()).toEqual([[A], [B]]);
});

const addresses = count =>
  Array.from({length: count}, (_, index) => `r${index}@example.com`);

test('ten recipients are allowed, counted without repeats', async () => {
  await mailTo([...addresses(10), ...addresses(3)]);
  expect(envelopes()).toEqual([addresses(10)]);
});

test.each([
  [{recipients: addresses(11)}, 'up to 10 recipients'],
  [{recipients: ['nobody']}, 'nobody is not a valid e-mail address.'],
  [{recipients: [`${A}\r\nBcc: ${B}`]}, 'not a valid e-mail address'],
  [{note: 'n'.repeat(2001)}, 'up to 2000 characters'],
  [{format: 'csv'}, 'format must be one of'],
  [{spec: {kind: 'users'}}, 'spec.kind must be one of'],
  [{spec: {...BY_CUSTOMER, to: '2026-02-30'}}, 'spec.to must be a real date'],
])('bad input %# is refused with its cause', async (request, words) => {
  const {body} = await post(request).expect(400);
  expect(body.message).toContain(words);
});

test('the audit log has who exported what, and to whom', async () => {
  await mailTo([A]);
  const admin = await signedIn(company, {role: 'admin'});
  const {body} = await admin.http.get('/admin/audit').expect(200);
  expect(body.entries[0]).toMatchObject({
    action: 'export_requested',
    actor: {id: user.id},
    subject: 'Net sales by customer, 2026-03-01 to 2026-03-31',
    details: {format: 'xlsx', recipients: [A]},
  });
});
