import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {chromium} from 'playwright-core';

const AXE = createRequire(import.meta.url)('axe-core');
const SCREENSHOTS = process.env.SCREENSHOT_DIR ?? 'e2e/output';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = process.env.PATH.split(path.delimiter)
    .flatMap(folder => BROWSER_NAMES.map(name => path.join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error('Put chromium on the PATH, or name it in CHROMIUM.');
  }
  return found;
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });

const nextPaint = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

async function accessProblems(page) {
  await nextPaint(page);
  const {violations} = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    }),
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
  );
}

// Holds the screen as it stands to WCAG 2.2 AA, in light and in dark.
export async function expectAccessible(page) {
  // Evaluated, because the content security policy refuses a script tag.
  await page.evaluate(AXE.source);
  const problems = {};
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    problems[colorScheme] = await accessProblems(page);
  }
  expect(problems).toEqual({dark: [], light: []});
}

export async function screenshot(page, name) {
  await nextPaint(page);
  await page.screenshot({path: path.join(SCREENSHOTS, `${name}.png`)});
}
