import {setTimeout as sleep} from 'node:timers/promises';
import {addHours, subMinutes} from 'date-fns';
import {UserError} from '../../errors.js';
import {recordAudit} from '../../models/audit.js';
import * as links from '../../models/passwordLinks.js';
import {accountByEmail, accountById} from '../../models/users.js';
import {NO_MAIL_SERVICE, mailFailure, problemMailingLink} from './mails.js';
import {hashOf, newSecret} from './secrets.js';

const INVITATION_HOURS = 72;
const RESET_HOURS = 1;
const REQUEST_ANSWER_MS = 300;

// The secret is the address's fragment, which reaches no server or proxy log.
export async function issueLink(tx, {settings, now}, {user, passwordHash}) {
  const secret = newSecret();
  const isInvitation = !passwordHash;
  const hours = isInvitation ? INVITATION_HOURS : RESET_HOURS;
  const at = now();
  const expiresAt = addHours(at, hours);
  await links.storeLink(tx, {
    userId: user.id,
    secretHash: hashOf(secret),
    at,
    expiresAt,
  });
  const url = `${settings.publicUrl}/app/set-password#${secret}`;
  return {url, isInvitation, hours, expiresAt};
}

// What an administrator is told, who can pass the link on if the mail failed.
export const mailLink = async (context, user, link) => ({
  link: link.url,
  expiresAt: link.expiresAt.toISOString(),
  mailProblem: await problemMailingLink(context, user, link),
});

export async function accountOfLink(tx, secret, at) {
  const find = () => links.findLink(tx, hashOf(secret), at);
  const link = await find();
  const account = link && (await accountById(tx, link.userId));
  // Found again, as another request may have used it while this one waited.
  if (!account?.user.active || !(await find())) {
    throw new UserError('This link has expired or has already been used.', {
      status: 410,
      code: 'link_expired',
    });
  }
  return account;
}

// Answers alike, and after the same time, for every address. So it does not
// wait for the mail.
export async function requestLink(context, {email, address}) {
  if (!context.mailer.isConfigured) {
    throw mailFailure(
      `A link cannot be e-mailed: ${NO_MAIL_SERVICE}. Ask your administrator for one.`,
    );
  }
  const evenTime = sleep(REQUEST_ANSWER_MS);
  const issued = await context.db.asOwner(async tx => {
    const at = context.now();
    const account = await accountByEmail(tx, email);
    if (
      !account?.passwordHash ||
      !account.user.active ||
      (await links.hasLinkSince(tx, account.user.id, subMinutes(at, 1)))
    ) {
      return null;
    }
    await recordAudit(tx, {
      action: 'account_link_requested',
      subject: email,
      details: {address},
      at,
    });
    return {user: account.user, link: await issueLink(tx, context, account)};
  });
  if (issued) {
    problemMailingLink(context, issued.user, issued.link);
  }
  await evenTime;
}
