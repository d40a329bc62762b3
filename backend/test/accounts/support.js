import {issueAccount} from '../../src/services/accounts/administration.js';
import {openCompany} from '../support/company.js';
import {startMailServer} from '../support/mailServer.js';

export const PASSWORD = 'amber kettle river nine';
export const NEW_PASSWORD = 'violet ladder ocean two';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const secretOf = link => new URL(link).hash.slice(1);

export const otherCodeThan = code => (code === '000000' ? '000001' : '000000');

// A company with a mail server, and the steps that a person takes to sign in.
export async function openOffice() {
  const mail = await startMailServer();
  const company = await openCompany({
    env: {...mail.env, PUBLIC_URL: 'https://sales.example.com'},
  });
  let count = 0;
  const post = (path, body) => company.http().post(path).send(body);
  const logIn = (email, password = PASSWORD) =>
    post('/auth/login', {email, password});

  async function challenge(email, password) {
    const {body} = await logIn(email, password).expect(200);
    return {challengeId: body.challengeId, code: await mail.nextCodeTo(email)};
  }

  return {
    ...company,
    mail,
    post,
    logIn,
    challenge,
    issue(role, fields) {
      count += 1;
      return issueAccount(company.context, {
        email: `person.${count}@example.com`,
        name: `Sample person ${count}`,
        role,
        repCode: role === 'rep' ? 'R1' : null,
        password: PASSWORD,
        ...fields,
      });
    },
    async signIn({email, mfaRequired}, password) {
      const {body} = mfaRequired
        ? await post('/auth/code', await challenge(email, password)).expect(200)
        : await logIn(email, password).expect(200);
      return company.http(body.token);
    },
    async close() {
      await company.close();
      await mail.stop();
    },
  };
}
