import Joi from 'joi';

// A blank value counts as unset. No message quotes a value: it may hold a password.
const text = Joi.string().trim().empty('');

const mustBe = (expectation, schema) =>
  schema.messages({'*': `{{#label}} must be ${expectation}.`});

const urlWith = scheme => text.pattern(new RegExp(`^${scheme}://`, 'i'));

// Keeps a value as it was written, unless `parse` throws.
const checkedBy = parse => value => {
  parse(value);
  return value;
};

// A login on a socket has no host, which the URL class would refuse.
const parseDatabaseUrl = value => new URL(value.replace('@/', '@socket/'));

const proxyAddresses = Joi.array().items(
  Joi.string().ip(),
  Joi.valid('loopback', 'linklocal', 'uniquelocal'),
);

// Trusting every hop would let a client forge its address, so "true" is one proxy.
function trustedProxies(value) {
  const hops = {true: 1, false: 0}[value.toLowerCase()] ?? Number(value);
  if (Number.isInteger(hops) && hops >= 0) {
    return hops || false;
  }
  return Joi.attempt(value.split(/\s*,\s*/), proxyAddresses);
}

function bareOrigin(value) {
  const {href, origin} = new URL(value);
  return Joi.attempt(href, Joi.valid(`${origin}/`)).slice(0, -1);
}

const resolvedZone = timeZone =>
  Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;

export const variables = Joi.object({
  DATA_DIR: text.default('data'),
  DATABASE_URL: mustBe(
    'an address such as postgres://user:password@host:5432/database, with signs in the password percent-encoded',
    urlWith('postgres(ql)?').custom(checkedBy(parseDatabaseUrl)),
  ),
  HOST: mustBe('a host name or an IP address', text.hostname()).default(
    '127.0.0.1',
  ),
  PORT: mustBe(
    'a whole number from 0 to 65535',
    Joi.number().port().empty(''),
  ).default(4000),
  TLS_CERT: text,
  TLS_KEY: text,
  TRUST_PROXY: mustBe(
    'the number of proxies in front of this server, or their IP addresses separated by commas',
    text.custom(trustedProxies),
  ).default(false),
  PUBLIC_URL: mustBe(
    'an address without a path, such as https://sales.example.com',
    urlWith('https?').custom(bareOrigin),
  ),
  WEB_DIR: text,
  SMTP_URL: mustBe(
    'an address such as smtps://user:password@mail.example.com, with signs in the password percent-encoded',
    urlWith('smtps?').custom(checkedBy(value => new URL(value))),
  ),
  MAIL_FROM: mustBe(
    'a sender such as reports@example.com or Sales <reports@example.com>',
    text.pattern(/^(.*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/),
  ),
  COMPANY_NAME: text.max(100).default('Sales Reporting'),
  COMPANY_CURRENCY: mustBe(
    'a currency code such as USD or EUR',
    text.uppercase().valid(...Intl.supportedValuesOf('currency')),
  ).default('USD'),
  COMPANY_TIME_ZONE: mustBe(
    'a time zone such as America/Chicago or Europe/Berlin',
    text.custom(checkedBy(resolvedZone)),
  ).default(() => resolvedZone()),
})
  .with('TLS_CERT', 'TLS_KEY')
  .with('TLS_KEY', 'TLS_CERT')
  .with('SMTP_URL', 'MAIL_FROM')
  .messages({'object.with': '{{#main}} is set, so {{#peer}} must be set too.'})
  .unknown();
