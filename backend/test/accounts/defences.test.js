import {openCompany} from '../support/company.js';
import {MINUTE, openOffice, otherCodeThan} from './support.js';

test('answers carry the security headers, and an outsize body is refused', async () => {
  const company = await openCompany();
  const {headers} = await company
    .http()
    .post('/auth/login')
    .send({email: 'a@example.com', password: 'x'.repeat(300000)})
    .expect(413);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age='),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  expect(headers['content-security-policy']).not.toMatch(/unsafe|https:|\*/);
  expect(headers).not.toHaveProperty('x-powered-by');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
  await company.close();
});

test('one network address gets 200 wrong guesses, whatever it claims to forward', async () => {
  const office = await openOffice();
  const {email} = await office.issue('analyst');
  // Wrong codes cost no bcrypt time. Only the accounts' clock moves, not the limit's.
  for (let locks = 0; locks < 40; locks += 1) {
    const {challengeId, code} = await office.challenge(email);
    for (let tries = 0; tries < 5; tries += 1) {
      await office
        .post('/auth/code', {challengeId, code: otherCodeThan(code)})
        .set('X-Forwarded-For', `192.0.2.${locks}`)
        .expect(401);
    }
    office.clock.advance(15 * MINUTE);
  }
  const {body, headers} = await office.logIn(email).expect(429);
  expect(body.error).toBe('too_many_tries');
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  await office.http().get('/health').expect(200);
  await office.close();
});
