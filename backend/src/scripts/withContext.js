import pino from 'pino';
import {loadSettings} from '../config/settings.js';
import {openContext} from '../context.js';

// Standard output is kept for a command's result, so the log goes to standard error.
export async function withContext(
  work,
  {settings = loadSettings(), ...options} = {},
) {
  const context = await openContext(settings, {
    log: pino(process.stderr),
    onWait: () =>
      console.error(`Waiting for another command on ${settings.dataDir}…`),
    ...options,
  });
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
