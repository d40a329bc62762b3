import {readdir} from 'node:fs/promises';
import supertest from 'supertest';
import {startCommand} from '../support/commands.js';
import {scratchFolder} from '../support/databases.js';
import {startMailServer} from '../support/mailServer.js';

test('the demo signs in with what it prints, and ignores the settings of a real company', async () => {
  const mail = await startMailServer();
  const [cwd, DATA_DIR] = [await scratchFolder(), await scratchFolder()];
  const real = {DATA_DIR, DATABASE_URL: 'unusable', HOST: '?', ...mail.env};
  const demo = startCommand({PORT: '0', ...real}, ['demo'], {cwd});
  try {
    const [, url] = await demo.printed(/(http:\/\/127\.0\.0\.1:\d+)\/app\//);
    const [, email, password] = await demo.printed(/(analyst@\S+) +(\w+)\n/);
    const http = supertest(url);
    const login = await http.post('/auth/login').send({email, password});
    const [, code] = await demo.printed(/code for analyst@\S+ (\d{6})/);
    const session = await http
      .post('/auth/code')
      .send({challengeId: login.body.challengeId, code})
      .expect(200);
    const {body: me} = await http
      .get('/me')
      .auth(session.body.token, {type: 'bearer'});

    expect(me.company.name).toMatch(/^Sample/);
    expect(me.latestInvoiceDate).toBe(me.today);
    expect(mail.mails).toEqual([]);
    expect(await readdir(DATA_DIR)).toEqual([]);
    expect(await readdir(cwd)).toEqual(['demo-data']);
  } finally {
    await demo.stop();
    await mail.stop();
  }
});
