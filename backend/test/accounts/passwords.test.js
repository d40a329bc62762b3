import {signedIn} from '../support/users.js';
import {
  HOUR,
  MINUTE,
  NEW_PASSWORD,
  PASSWORD,
  openOffice,
  secretOf,
} from './support.js';

let office;
beforeAll(async () => {
  office = await openOffice();
});
afterAll(() => office.close());

const invite = role => office.issue(role, {password: undefined});

const setPassword = (link, password = NEW_PASSWORD) =>
  office.post('/auth/set-password', {secret: secretOf(link), password});

const checkLink = link => office.post('/auth/link', {secret: secretOf(link)});

const forgot = email => office.post('/auth/forgot', {email}).expect(200, {});

const newAdmin = async () => (await signedIn(office, {role: 'admin'})).http;

describe('a new password', () => {
  test.each([
    ['rep', 'amber kettle 9', /at least 15/],
    ['analyst', 'amber kettl', /at least 12/],
    ['analyst', '🍎🍐🍊🍋🍌🍉🍇🍓', /at least 12/],
    ['analyst', `${'żółć '.repeat(8)}x`, /72 bytes/],
    ['analyst', 'Password1234', /too common/],
    ['rep', 'passwordpassword', /too common/],
    ['rep', 'Sunshine12345678!', /too common/],
    ['rep', '123456789012345', /too common/],
    ['rep', 'qwertyuiopasdfghjkl', /too common/],
    ['rep', ' '.repeat(20), /too common/],
  ])(
    'of a %s cannot be %j, and the link stays good',
    async (role, password, reason) => {
      const {link} = (await invite(role)).invitation;
      const {body} = await setPassword(link, password).expect(400);
      expect(body).toMatchObject({
        field: 'password',
        message: expect.stringMatching(reason),
      });
      await checkLink(link).expect(200);
    },
  );

  test("cannot be the account's address", async () => {
    const {email, invitation} = await invite('rep');
    await setPassword(invitation.link, email).expect(400);
  });

  test.each([
    ['rep', 'amber kettle on'],
    ['analyst', '830571946205'],
    ['analyst', ' żółć phở чай '],
  ])('of a %s may be %j', async (role, password) => {
    const {email, invitation} = await invite(role);
    await setPassword(invitation.link, password).expect(200);
    await office.logIn(email, password).expect(200);
  });
});

describe('an invitation', () => {
  test('is mailed with a link from PUBLIC_URL, whatever host the request names', async () => {
    const fields = {
      email: 'new@example.com',
      name: 'Sample New',
      role: 'analyst',
    };
    const {body} = await (
      await newAdmin()
    )
      .post('/admin/users')
      .set({Host: 'other.example.com', 'X-Forwarded-Host': 'other.example.com'})
      .send(fields)
      .expect(201);
    const link = await office.mail.nextLinkTo(fields.email);
    expect(link).toMatch(
      /^https:\/\/sales\.example\.com\/app\/set-password#[\w-]{43}$/,
    );
    expect(body).toMatchObject({
      state: 'invited',
      invitation: {link, mailProblem: null},
    });
    await checkLink(link).expect(200, {...fields, isInvitation: true});
  });

  test('works once, even when used twice at once', async () => {
    const {link} = (await invite('rep')).invitation;
    const answers = await Promise.all([
      setPassword(link),
      setPassword(link, PASSWORD),
    ]);
    expect(answers.map(({status}) => status).sort()).toEqual([200, 410]);
  });

  test('lasts 72 hours', async () => {
    const {link} = (await invite('rep')).invitation;
    office.clock.advance(72 * HOUR - 1);
    await checkLink(link).expect(200);
    office.clock.advance(1);
    await setPassword(link).expect(410);
  });

  test('is voided by a new one, by a new address and by disabling', async () => {
    const admin = await newAdmin();
    const {id, invitation} = await invite('rep');
    const path = `/admin/users/${id}`;
    const inviteAgain = async () =>
      (await admin.post(`${path}/invite`).expect(200)).body.invitation.link;

    const second = await inviteAgain();
    await checkLink(invitation.link).expect(410);
    await admin.patch(path).send({email: 'corrected@example.com'}).expect(200);
    await checkLink(second).expect(410);
    const third = await inviteAgain();
    await admin.patch(path).send({active: false}).expect(200);
    await admin.post(`${path}/invite`).expect(409);
    await admin.patch(path).send({active: true}).expect(200);
    await checkLink(third).expect(410);
  });

  test('that cannot be mailed still gives the administrator its link', async () => {
    office.mail.rejected.add('bounces@example.com');
    const {invitation} = await office.issue('rep', {
      email: 'bounces@example.com',
      password: undefined,
    });
    expect(invitation.mailProblem).toBe('the mail service refused it');
    await setPassword(invitation.link).expect(200);
  });
});

describe('a forgotten password', () => {
  test('is replaced by link, which ends all sign-ins and does not bypass the code', async () => {
    const analyst = await office.issue('analyst');
    const earlier = await office.signIn(analyst);
    const halfway = await office.challenge(analyst.email);
    await forgot(analyst.email);
    const link = await office.mail.nextLinkTo(analyst.email);
    await earlier.get('/me').expect(200);

    await setPassword(link).expect(200, {});
    await earlier.get('/me').expect(401);
    await office.post('/auth/code', halfway).expect(410);
    await office.logIn(analyst.email).expect(401);
    const {body} = await office.logIn(analyst.email, NEW_PASSWORD).expect(200);
    expect(body).toEqual({mfaRequired: true, challengeId: expect.any(String)});
  });

  test('has a link of one hour, sent once a minute at most', async () => {
    const {email} = await office.issue('rep');
    await forgot(email);
    const link = await office.mail.nextLinkTo(email);
    office.clock.advance(MINUTE - 1);
    await forgot(email);
    office.clock.advance(HOUR - MINUTE);
    await checkLink(link).expect(200);
    office.clock.advance(1);
    await checkLink(link).expect(410);
  });

  test('is answered alike, and mailed only to an active account', async () => {
    const others = [
      await office.issue('rep', {active: false}),
      await invite('rep'),
    ];
    const {email} = await office.issue('rep');
    office.clock.advance(HOUR);
    const mailedBefore = office.mail.mails.length;
    for (const address of [
      'unknown@example.com',
      ...others.map(user => user.email),
      email,
    ]) {
      await forgot(address);
    }
    await office.mail.nextMailTo(email);
    expect(office.mail.mails).toHaveLength(mailedBefore + 1);
  });
});

test("a change of password needs the current one, and ends the user's other sign-ins", async () => {
  const rep = await office.issue('rep');
  const [here, elsewhere] = [
    await office.signIn(rep),
    await office.signIn(rep),
  ];
  await forgot(rep.email);
  const link = await office.mail.nextLinkTo(rep.email);
  const change = (currentPassword, password) =>
    here.post('/auth/change-password').send({currentPassword, password});

  expect((await change('not it', NEW_PASSWORD).expect(400)).body.field).toBe(
    'currentPassword',
  );
  expect((await change(PASSWORD, 'too short').expect(400)).body.field).toBe(
    'password',
  );
  await elsewhere.get('/me').expect(200);

  await change(PASSWORD, NEW_PASSWORD).expect(200);
  await here.get('/me').expect(200);
  await elsewhere.get('/me').expect(401);
  await checkLink(link).expect(410);
  await office.logIn(rep.email).expect(401);
  await office.logIn(rep.email, NEW_PASSWORD).expect(200);
});
