import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {readSettings} from '../../src/config/settings.js';
import {refusal, runCommand} from '../support/commands.js';
import {scratchFolder} from '../support/databases.js';

test('with nothing set, or blanks, it serves an embedded database on loopback', () => {
  const settings = readSettings({PORT: '', HOST: ' ', SMTP_URL: ''});
  expect(settings).toEqual(readSettings({}));
  expect(settings).toMatchObject({
    dataDir: path.resolve('data'),
    databaseUrl: null,
    host: '127.0.0.1',
    port: 4000,
    tls: null,
    trustProxy: false,
    publicUrl: 'http://127.0.0.1:4000',
    mail: null,
    company: {name: 'Sales Reporting', currency: 'USD'},
  });
});

test.each([
  [{HOST: '::1', PORT: '81'}, {publicUrl: 'http://[::1]:81'}],
  [{TLS_CERT: 'c', TLS_KEY: 'k'}, {publicUrl: 'https://127.0.0.1:4000'}],
  [{PUBLIC_URL: 'https://Example.com/'}, {publicUrl: 'https://example.com'}],
  [{TRUST_PROXY: 'true'}, {trustProxy: 1}],
  [{TRUST_PROXY: '2'}, {trustProxy: 2}],
  [{TRUST_PROXY: 'false'}, {trustProxy: false}],
  [{TRUST_PROXY: '0'}, {trustProxy: false}],
  [{TRUST_PROXY: 'loopback, ::1/128'}, {trustProxy: ['loopback', '::1/128']}],
  [{COMPANY_CURRENCY: 'eur'}, {company: {currency: 'EUR'}}],
  [{COMPANY_TIME_ZONE: 'Asia/Kolkata'}, {company: {timeZone: 'Asia/Kolkata'}}],
])('%j gives %j', (env, expected) => {
  expect(readSettings(env)).toMatchObject(expected);
});

test.each([
  [{PORT: '70000'}, 'PORT must be a whole number'],
  [{HOST: 'http://localhost'}, 'HOST must be a host name'],
  [{TRUST_PROXY: 'maybe'}, 'TRUST_PROXY must be the number of proxies'],
  [{PUBLIC_URL: 'example.com'}, 'PUBLIC_URL must be an address'],
  [{PUBLIC_URL: 'https://example.com/sales'}, 'without a path'],
  [{TLS_CERT: 'cert.pem'}, 'TLS_KEY must be set too'],
  [{SMTP_URL: 'smtp://localhost'}, 'MAIL_FROM must be set too'],
  [{MAIL_FROM: 'Sales'}, 'MAIL_FROM must be a sender'],
  [{COMPANY_CURRENCY: '$'}, 'COMPANY_CURRENCY must be a currency code'],
  [{COMPANY_TIME_ZONE: 'Central'}, 'COMPANY_TIME_ZONE must be a time zone'],
])('%j is refused', (env, words) => {
  expect(() => readSettings(env)).toThrow(words);
});

test.each([
  ['DATABASE_URL', 'mysql://me:secret@localhost'],
  ['DATABASE_URL', 'postgres://me:secret#1@localhost/sales'],
  ['SMTP_URL', 'smtp://me:secret#1@localhost'],
])('a bad %s is refused without quoting its password', (name, value) => {
  const read = () => readSettings({[name]: value, MAIL_FROM: 'a@example.com'});
  expect(read).toThrow(`${name} must be an address`);
  expect(read).not.toThrow('secret');
});

test('commands read .env, and the environment wins over it', async () => {
  const cwd = await scratchFolder();
  await writeFile(path.join(cwd, '.env'), 'PORT=web\nCOMPANY_CURRENCY=cash\n');
  expect(await runCommand({PORT: '0'}, ['serve'], {cwd})).toEqual(
    refusal('COMPANY_CURRENCY must be'),
  );
});
