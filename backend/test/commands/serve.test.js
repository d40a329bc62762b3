import {once} from 'node:events';
import {mkdir, writeFile} from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import supertest from 'supertest';
import {refusal, runCommand, startServing} from '../support/commands.js';
import {emptyDatabase, scratchFolder} from '../support/databases.js';

let database;
beforeAll(async () => {
  database = await emptyDatabase();
});
afterAll(() => database.remove());

const serve = env =>
  runCommand({...database.env, PORT: '0', ...env}, ['serve']);

test('it serves the API and the web app, and says how to begin', async () => {
  const WEB_DIR = await scratchFolder();
  await mkdir(path.join(WEB_DIR, 'assets'));
  await writeFile(path.join(WEB_DIR, 'index.html'), '<p>App</p>');
  await writeFile(path.join(WEB_DIR, 'assets/app.js'), '');
  const server = await startServing({...database.env, WEB_DIR});
  const get = address => supertest(server.url).get(address);
  try {
    await server.printed(/sales-reporting user add --role admin/);
    await get('/health').expect(200);
    await get('/').expect(302).expect('Location', '/app/');
    await get('/app/team/R.1').expect(200, '<p>App</p>');
    await get('/app/').expect(200).expect('Cache-Control', 'no-store');
    await get('/app/assets/app.js').expect('Cache-Control', /immutable/);
    await get('/app/assets/old.js').expect(404, {
      error: 'not_found',
      message: 'There is no such address.',
    });
  } finally {
    await server.stop();
  }
});

test.each(['SIGTERM', 'SIGINT'])(
  'on %s it finishes the request under way, and ends cleanly',
  async signal => {
    const server = await startServing(database.env);
    const request = http.request(`${server.url}/auth/login`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', Expect: '100-continue'},
    });
    await once(request, 'continue');
    const ended = server.stop(signal);
    await server.printed(/Stopping/);
    request.end('{"email": "nobody@example.com", "password": "wrong"}');
    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(401);
    expect(await ended).toMatchObject({status: 0, stderr: ''});
  },
);

test('a busy port is named', async () => {
  const other = net.createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const PORT = String(other.address().port);
  const result = await serve({PORT});
  other.close();
  expect(result).toEqual(
    refusal(`Port ${PORT} on 127.0.0.1 is already in use`),
  );
});

test('beyond loopback it needs TLS or a proxy', async () => {
  expect(await serve({HOST: '0.0.0.0'})).toEqual(refusal('set TRUST_PROXY'));
});

test('a certificate that cannot be read is named', async () => {
  expect(await serve({TLS_CERT: 'gone.pem', TLS_KEY: 'key.pem'})).toEqual(
    refusal('gone.pem'),
  );
});
