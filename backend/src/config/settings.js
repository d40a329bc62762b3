import {isIPv6} from 'node:net';
import {hostname} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import dotenv from 'dotenv';
import {validated} from '../errors.js';
import {variables} from './variables.js';

const BUILT_APP = fileURLToPath(new URL('../../web', import.meta.url));
const EVERY_INTERFACE = ['0.0.0.0', '::'];

export function addressOf({host, port, tls}) {
  const name = EVERY_INTERFACE.includes(host) ? hostname() : host;
  const scheme = tls ? 'https' : 'http';
  return `${scheme}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

export function readSettings(env = process.env) {
  const given = validated(variables, {...env});
  const listener = {
    host: given.HOST,
    port: given.PORT,
    tls: given.TLS_CERT
      ? {certFile: given.TLS_CERT, keyFile: given.TLS_KEY}
      : null,
  };
  return {
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL ?? null,
    ...listener,
    trustProxy: given.TRUST_PROXY,
    publicUrl: given.PUBLIC_URL ?? addressOf(listener),
    webDir: path.resolve(given.WEB_DIR ?? BUILT_APP),
    mail: given.SMTP_URL
      ? {smtpUrl: given.SMTP_URL, from: given.MAIL_FROM}
      : null,
    company: {
      name: given.COMPANY_NAME,
      currency: given.COMPANY_CURRENCY,
      timeZone: given.COMPANY_TIME_ZONE,
    },
  };
}

// The environment wins over the .env file of the working folder.
export function loadSettings() {
  const {error} = dotenv.config({quiet: true});
  if (error && error.code !== 'ENOENT') {
    throw error;
  }
  return readSettings();
}
