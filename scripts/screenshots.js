// Redraws docs/images from the sample company, on a fixed day.
import {mkdir, writeFile} from 'node:fs/promises';
import {startSession} from '../backend/src/services/accounts/sessions.js';
import {
  SAMPLE_COMPANY_NAME,
  prepareSample,
} from '../backend/src/services/sample/index.js';
import removeTemplate from '../backend/test/support/removeTemplate.js';
import {DESKTOP, PHONE, openApp} from '../e2e/support/app.js';
import prepareApp from '../e2e/support/prepareApp.js';

const FOLDER = 'docs/images';
const NOW = '2026-09-17T08:30:00Z';
const SCREENS = {
  report: '/report?metric=netSales&groupings=customer',
  compare: '/compare',
  team: '/team',
};
// High enough to show the first rows of a table.
const TALL = {...DESKTOP, height: 1000};
const OVERVIEW_PHONES = ['compare', 'team'];

const OVERVIEW_STYLE = `
  body {margin: 0}
  main {display: inline-flex; gap: 24px; padding: 32px; background: #E3EAF8; border-radius: 20px}
  img {height: 560px; border: 1px solid #C5CEE2; border-radius: 12px; box-shadow: 0 8px 20px #1B2A5026}
  img + img {border-radius: 22px}`;

async function signInAsManager({context}) {
  const logins = await prepareSample(context);
  const {user} = logins.find(login => login.user.role === 'manager');
  return context.db.asOwner(tx =>
    startSession(tx, user, {passedCode: true, at: context.now()}),
  );
}

async function capture(app, options) {
  const page = await app.openPage(options);
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

async function sideBySide(app, pictures) {
  const page = await app.openPage({viewport: {width: 2000, height: 700}});
  // A blank page, since the app's content security policy refuses inline pictures.
  await page.goto('about:blank');
  const images = pictures.map(
    picture =>
      `<img src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await page.setContent(
    `<style>${OVERVIEW_STYLE}</style><main>${images.join('')}</main>`,
  );
  return page.locator('main').screenshot({omitBackground: true});
}

async function drawAll(app) {
  const token = await signInAsManager(app);
  const save = (name, picture) => writeFile(`${FOLDER}/${name}.png`, picture);
  const sharp = {token, deviceScaleFactor: 2};
  const parts = [await capture(app, {...sharp, viewport: DESKTOP})];
  for (const [name, path] of Object.entries(SCREENS)) {
    await save(name, await capture(app, {token, path, viewport: TALL}));
  }
  for (const name of OVERVIEW_PHONES) {
    const path = SCREENS[name];
    parts.push(await capture(app, {...sharp, path, viewport: PHONE}));
  }
  await save('overview', await sideBySide(app, parts));
}

await mkdir(FOLDER, {recursive: true});
await prepareApp();
const app = await openApp({env: {COMPANY_NAME: SAMPLE_COMPANY_NAME}, now: NOW});
try {
  await drawAll(app);
} finally {
  await app.close().finally(removeTemplate);
}
