import path from 'node:path';

export function readSettings(env = process.env) {
  const host = env.HOST || '127.0.0.1';
  const port = Number(env.PORT || 4000);
  return {
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    databaseUrl: env.DATABASE_URL || null,
    host,
    port,
    tls: env.TLS_CERT ? {certFile: env.TLS_CERT, keyFile: env.TLS_KEY} : null,
    trustProxy: env.TRUST_PROXY || false,
    publicUrl: env.PUBLIC_URL || `http://${host}:${port}`,
    mail: env.SMTP_URL ? {smtpUrl: env.SMTP_URL, from: env.MAIL_FROM} : null,
    company: {
      name: env.COMPANY_NAME || 'Sales Reporting',
      currency: env.COMPANY_CURRENCY || 'USD',
      timeZone:
        env.COMPANY_TIME_ZONE ||
        Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
