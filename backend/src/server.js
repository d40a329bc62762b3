import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import {createApp} from './app.js';
import {addressOf} from './config/settings.js';
import {UserError} from './errors.js';
import {startExportRunner} from './services/exports/runner.js';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;
const GRACE_MS = 10000;
const IDLE_SWEEP_MS = 50;
// Longer than a proxy's usual minute, so that the proxy is the side to hang up.
const KEEP_ALIVE_MS = 65000;

// Filters travel in the address, and the most that they allow pass Node's 16 kB.
const HTTP_OPTIONS = {maxHeaderSize: 256 * 1024};

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({host, port}) =>
    `Port ${port} on ${host} is already in use. Stop the program that uses it, or set another PORT.`,
  EACCES: ({port}) =>
    `This user may not listen on port ${port}. Set a PORT above 1023.`,
  EADDRNOTAVAIL: ({host}) => `HOST ${host} is not an address of this machine.`,
};

async function createListener({host, tls, trustProxy}, app) {
  if (tls) {
    try {
      const cert = await readFile(tls.certFile);
      const key = await readFile(tls.keyFile);
      return https.createServer({...HTTP_OPTIONS, cert, key}, app);
    } catch (error) {
      throw new UserError(
        `TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${error.message}`,
      );
    }
  }
  if (!LOOPBACK.test(host) && !trustProxy) {
    throw new UserError(
      `HOST ${host} reaches beyond this machine, where passwords must not travel unencrypted. Set TLS_CERT and TLS_KEY, or set TRUST_PROXY behind a proxy that provides HTTPS.`,
    );
  }
  return http.createServer(HTTP_OPTIONS, app);
}

// Requests under way may finish, and their connections close as they do.
async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(context) {
  const {settings} = context;
  const server = await createListener(settings, createApp(context));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.listen(settings.port, settings.host);
  await once(server, 'listening').catch(error => {
    const explain = LISTEN_PROBLEMS[error.code];
    throw explain ? new UserError(explain(settings)) : error;
  });
  const url = addressOf({...settings, port: server.address().port});
  // With PORT=0 the system chooses the port, so only now is it known.
  if (settings.publicUrl === addressOf(settings)) {
    settings.publicUrl = url;
  }
  const stopExports = startExportRunner(context);
  return {url, stop: () => Promise.all([drain(server), stopExports()])};
}
