import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {readSettings} from '../../src/config/settings.js';
import {openDatabase} from '../../src/database/index.js';
import {refusal, runCommand, startServing} from '../support/commands.js';
import {emptyDatabase, onServer, serverUrl} from '../support/databases.js';

const UNAVAILABLE = {status: 503, message: 'The database cannot be reached.'};

// Stands between the app and the server, so that a test can take the server away.
async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  const relay = net.createServer(socket => {
    sockets.push(socket);
    const upstream = net.connect(target.port || 5432, target.hostname);
    pipeline(socket, upstream, socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const {port} = relay.address();
  return {
    url: Object.assign(new URL(target), {host: `127.0.0.1:${port}`}).href,
    start: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

(serverUrl ? describe : describe.skip)('a database server', () => {
  let database, relay, env;
  beforeEach(async () => {
    database = await emptyDatabase();
    relay = await startRelay(database.env.DATABASE_URL);
    env = {...database.env, DATABASE_URL: relay.url, PORT: '0'};
  });
  afterEach(() => {
    relay.stop();
    return database.remove();
  });

  test('while it is away requests get 503, and they work again once it is back', async () => {
    const server = await startServing(env);
    const health = async () => (await fetch(`${server.url}/health`)).status;
    const statuses = [await health()];
    relay.stop();
    statuses.push(await health(), await health());
    await relay.start();
    statuses.push(await health());
    expect(await server.stop()).toMatchObject({status: 0});
    expect(statuses).toEqual([200, 503, 503, 200]);
  });

  test.each([
    ['is cut', () => relay.stop()],
    [
      'is ended',
      tx => tx.exec('select pg_terminate_backend(pg_backend_pid())'),
    ],
  ])(
    'a transaction whose connection %s keeps nothing',
    async (_, interrupt) => {
      const db = await openDatabase(readSettings(env));
      const work = db.asOwner(async tx => {
        await tx.exec("insert into areas (key, code) values ('n', 'N')");
        await interrupt(tx);
      });
      await expect(work.finally(db.close)).rejects.toMatchObject(UNAVAILABLE);
      const direct = await openDatabase(readSettings(database.env));
      const areas = direct.ownerRows('select id from areas');
      expect(await areas.finally(direct.close)).toEqual([{id: 0}]);
    },
  );

  test('a command says why it cannot be reached', async () => {
    relay.stop();
    expect(await runCommand(env, ['serve'])).toEqual(
      refusal('The database cannot be reached.\nconnect ECONNREFUSED'),
    );
  });

  test('a login without CREATEROLE is told what it needs', async () => {
    const name = `test_${randomUUID().slice(0, 8)}`;
    await onServer(
      `create role ${name} login password '${name}'; grant ${name} to current_user`,
    );
    await onServer(`create database ${name} owner ${name}`);
    const {href} = Object.assign(new URL(serverUrl), {
      username: name,
      password: name,
      pathname: name,
    });
    const result = await runCommand({...env, DATABASE_URL: href}, ['serve']);
    await onServer(`drop database ${name}`);
    await onServer(`drop role ${name}`);
    expect(result).toEqual(refusal('have CREATEROLE'));
  });
});
