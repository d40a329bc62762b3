import {startServer} from '../server.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
const PATIENCE_MS = 15000;

// Both databases survive this, as they do a power cut.
function giveUp() {
  console.error('Stopped with work under way, which is rolled back.');
  process.exit(1);
}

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
    console.log('Stopping…');
    setTimeout(giveUp, PATIENCE_MS).unref();
  } finally {
    await server.stop();
  }
}
