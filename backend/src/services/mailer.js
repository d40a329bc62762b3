import nodemailer from 'nodemailer';
import {unavailable} from '../errors.js';

// A person waits for the code, so a silent mail service must fail sooner than
// nodemailer's minutes. SMTP_URL's own parameters outrank these.
const TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 60000,
};

export function createMailer({mail}) {
  const transport =
    mail &&
    nodemailer.createTransport(
      {url: mail.smtpUrl, ...TIMEOUTS},
      {from: mail.from},
    );
  return {
    isConfigured: Boolean(transport),
    async send(message) {
      if (!transport) {
        throw unavailable('No mail service is set up.');
      }
      return transport.sendMail(message);
    },
  };
}
