import nodemailer from 'nodemailer';
import {unavailable} from '../errors.js';

export function createMailer({mail}) {
  const transport =
    mail && nodemailer.createTransport(mail.smtpUrl, {from: mail.from});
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
