import {once} from 'node:events';
import pino from 'pino';
import supertest from 'supertest';
import {createApp} from '../../src/app.js';
import {readSettings} from '../../src/config/settings.js';
import {openContext} from '../../src/context.js';
import {emptyDatabase} from './databases.js';

// An empty company behind the real app, on a clock that the test can set.
export async function openCompany({env, now = '2026-04-15T12:00:00Z'} = {}) {
  const database = await emptyDatabase();
  const allEnv = {COMPANY_TIME_ZONE: 'UTC', ...database.env, ...env};
  const clock = {
    time: new Date(now).getTime(),
    advance(ms) {
      clock.time += ms;
    },
  };
  const logged = [];
  const context = await openContext(readSettings(allEnv), {
    now: () => new Date(clock.time),
    log: pino({}, {write: line => logged.push(line)}),
    isServer: true,
  });
  const server = createApp(context).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    context,
    clock,
    logged,
    env: allEnv,
    // A supertest agent, signed out when it has no token.
    http: token =>
      token
        ? supertest.agent(server).auth(token, {type: 'bearer'})
        : supertest.agent(server),
    async close() {
      server.closeAllConnections();
      server.close();
      await context.close();
      await database.remove();
    },
  };
}
