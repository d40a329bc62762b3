import {execSync} from 'node:child_process';
import path from 'node:path';
import prepareTemplate from '../../backend/test/support/prepareTemplate.js';

// The tests serve the web build that WEB_DIR names, or else a fresh one.
export default async function prepareApp() {
  await prepareTemplate();
  if (!process.env.WEB_DIR) {
    process.env.WEB_DIR = path.join(process.env.TEST_SCRATCH, 'web');
    execSync(
      `npm run -s build:web -w client -- --logLevel error --outDir "${process.env.WEB_DIR}"`,
      {stdio: 'inherit', env: {...process.env, NODE_ENV: 'production'}},
    );
  }
}
