import {startServer} from '../server.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

// `announce` gets the address once the server listens.
export async function serveUntilStopped(context, announce) {
  const server = await startServer(context);
  try {
    // The listeners stay: under npm, one Ctrl+C arrives twice.
    const stopped = new Promise(resolve =>
      STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
    );
    await announce(server.url);
    await stopped;
  } finally {
    await server.stop();
  }
}
