import {openApp} from './support/app.js';
import {expectAccessible} from './support/browser.js';

let app;
beforeAll(async () => {
  app = await openApp();
});
afterAll(() => app.close());

test("the server's own address leads to the app, which loads nothing from elsewhere", async () => {
  const page = await app.openPage();
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await page.goto(app.url);
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  expect(page.url()).toContain(`${app.url}/app/`);
  expect([...origins]).toEqual([app.url]);
  await expectAccessible(page);
});
