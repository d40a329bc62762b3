// Readies a checkout, and does nothing when it is ready. With --web it builds
// the web app, and otherwise it installs the development tools.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

const WEB_BUILD = 'backend/web/index.html';
const WEB_FOLDERS = ['client/src', 'client/web', 'common'];
const WEB_FILES = ['client/vite.config.js', 'package-lock.json'];

// Standard output stays clean for whoever reads that of `npm pack`.
function npm(...args) {
  const env = {...process.env, SALES_REPORTING_SETTING_UP: '1'};
  const {status} = spawnSync(
    process.execPath,
    // The npm that runs this script would pass its own mode on.
    [
      env.npm_execpath,
      '--no-global',
      '--location=project',
      '--no-dry-run',
      ...args,
    ],
    {env, stdio: ['ignore', process.stderr, process.stderr]},
  );
  if (status !== 0) {
    process.exit(1);
  }
}

const packagesIn = lockFile =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile)).packages : {};

function isInstalled({withTools}) {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([folder, {version, dev, optional, devOptional}]) =>
      !folder.includes('node_modules/') ||
      optional ||
      devOptional ||
      (dev && !withTools) ||
      installed[folder]?.version === version,
  );
}

const changedAt = file => statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

function isWebStale() {
  const sources = WEB_FOLDERS.flatMap(folder =>
    readdirSync(folder, {recursive: true}).map(name => path.join(folder, name)),
  );
  const builtAt = changedAt(WEB_BUILD);
  return [...WEB_FILES, ...sources].some(file => changedAt(file) > builtAt);
}

// Installing runs this script again, as `prepare`.
if (!process.env.SALES_REPORTING_SETTING_UP) {
  const needsWeb = process.argv.includes('--web');
  const mustBuild = needsWeb && isWebStale();
  if (!isInstalled({withTools: mustBuild || !needsWeb})) {
    // `ci` would first remove what is installed, from under a running server.
    const command = existsSync('node_modules') ? 'install' : 'ci';
    npm(command, '--include=dev', '--no-save');
  }
  if (mustBuild) {
    npm('run', 'build:web', '--workspace=client');
  }
}
