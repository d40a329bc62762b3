import {issueAccount} from '../../backend/src/services/accounts/administration.js';
import {PASSWORD} from '../../backend/test/accounts/support.js';
import {startMailServer} from '../../backend/test/support/mailServer.js';
import {openApp} from './app.js';

export {NEW_PASSWORD, PASSWORD} from '../../backend/test/accounts/support.js';

// The app with a real local mail server, whose links lead back to it.
export async function openAppWithMail() {
  const mail = await startMailServer();
  const app = await openApp({env: mail.env});
  app.context.settings.publicUrl = app.url;
  return {
    ...app,
    mail,
    issue: fields =>
      issueAccount(app.context, {
        name: 'Sample Person',
        password: PASSWORD,
        ...fields,
      }),
    async close() {
      await mail.stop();
      await app.close();
    },
  };
}

export const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

export const field = (page, name) =>
  page.getByLabel(name, {exact: true}).filter({visible: true});

export const seen = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

export const heading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

export const reachesHome = page => heading(page, 'Reports').waitFor();

export async function submitPassword(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

export async function choosePassword(page, password, button) {
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat new password').fill(password);
  await press(page, button);
}
