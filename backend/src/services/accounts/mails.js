import {CODE_MINUTES} from '../../../../common/signIn.js';
import {UserError} from '../../errors.js';

export const NO_MAIL_SERVICE = 'no mail service is set up';

export const mailFailure = message =>
  new UserError(message, {status: 503, code: 'mail_failed'});

// Gives null once the mail service has the mail, and otherwise why it has not.
async function problemSending({mailer, log}, {to, subject, lines}) {
  if (!mailer.isConfigured) {
    return NO_MAIL_SERVICE;
  }
  try {
    await mailer.send({to, subject, text: `${lines.join('\n\n')}\n`});
    return null;
  } catch ({code, responseCode}) {
    // Not the server's own words, which may quote the mail and so its secret.
    log.error({code, responseCode}, 'an account mail was not sent');
    return responseCode
      ? 'the mail service refused it'
      : 'the mail service cannot be reached';
  }
}

// No name goes in: one with six digits could be taken for the code.
export async function deliverCode(context, {email, code}) {
  if (!context.mailer.isConfigured && context.onCode) {
    context.onCode({email, code});
    return;
  }
  const problem = await problemSending(context, {
    to: email,
    subject: 'Your Sales Reporting sign-in code',
    lines: [
      `Your sign-in code is ${code}`,
      `It works once, within ${CODE_MINUTES} minutes.`,
      'If you are not signing in right now, someone else knows your password.\nChange it, and tell your administrator.',
    ],
  });
  if (problem) {
    throw mailFailure(
      `Your code could not be e-mailed: ${problem}. Try again, or tell your administrator.`,
    );
  }
}

export function problemMailingLink(context, user, {url, isInvitation, hours}) {
  const company = context.settings.company.name;
  const life = hours === 1 ? 'one hour' : `${hours} hours`;
  return problemSending(context, {
    to: user.email,
    subject: isInvitation
      ? `${company}: your account for sales reports`
      : `${company}: choose a new password`,
    lines: [
      `Hello ${user.name},`,
      isInvitation
        ? 'An account for sales reports has been issued to you.\nChoose your password here:'
        : 'Choose a new password for your sales reports account here:',
      url,
      `The link works once, within ${life}.\nIf you did not expect it, ignore it, and nothing changes.`,
    ],
  });
}
