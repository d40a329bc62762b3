import assert from 'node:assert/strict';
import {startServer} from '../../backend/src/server.js';
import {openCompany} from '../../backend/test/support/company.js';
import {signedIn} from '../../backend/test/support/users.js';
import {launchBrowser} from './browser.js';

export const PHONE = {width: 390, height: 844};
export const DESKTOP = {width: 1280, height: 800};

const ACTION_TIMEOUT_MS = 20000;
const TOKEN_KEY = 'sessionToken';

// A company as openCompany gives it, with its web app served to a browser.
export async function openApp({env, now} = {}) {
  const {WEB_DIR} = process.env;
  const company = await openCompany({env: {PORT: '0', WEB_DIR, ...env}, now});
  const {url, stop} = await startServer(company.context);
  const browser = await launchBrowser();
  const crashes = [];

  // Each page is a device of its own. Other options go to Playwright's newPage.
  async function openPage({path = '/', token, ...device} = {}) {
    const page = await browser.newPage({
      viewport: PHONE,
      locale: 'en-US',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      ...device,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error => crashes.push(error.stack || error.message));
    if (token) {
      await page.goto(`${url}/health`);
      await page.evaluate(
        entry => sessionStorage.setItem(...entry),
        [TOKEN_KEY, token],
      );
    }
    await page.goto(`${url}/app${path}`);
    return page;
  }

  return {
    ...company,
    url,
    openPage,
    async signInAs(account, pageOptions) {
      const session = await signedIn(company, account);
      const page = await openPage({...pageOptions, token: session.token});
      return {...session, page};
    },
    async close() {
      await browser.close();
      await stop();
      await company.close();
      assert.deepEqual(crashes, []);
    },
  };
}
