import {EventEmitter, once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

// A real SMTP server on loopback. `mails` holds what it took, as mailparser
// reads it, plus the envelope's `recipients`.
export async function startMailServer() {
  const mails = [];
  const rejected = new Set();
  const arrivals = new EventEmitter();
  const handedOut = new Set();
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({address}, session, done) {
        const refusal = new Error('No such mailbox');
        done(rejected.has(address) ? refusal : null);
      },
      async onData(stream, {envelope}, done) {
        const recipients = envelope.rcptTo.map(({address}) => address);
        mails.push({...(await simpleParser(stream)), recipients});
        arrivals.emit('mail');
        done();
      },
    });
    // A client that hangs up is no failure of the test.
    server.on('error', () => {});
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = listener.address().port;
  }

  // The oldest mail to the address that was not handed out yet, once it is there.
  async function nextMailTo(address) {
    for (;;) {
      const mail = mails.find(
        each => each.recipients.includes(address) && !handedOut.has(each),
      );
      if (mail) {
        handedOut.add(mail);
        return mail;
      }
      await once(arrivals, 'mail');
    }
  }

  await start();
  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'reports@example.com',
    },
    mails,
    rejected,
    nextMailTo,
    nextCodeTo: async address =>
      (await nextMailTo(address)).text.match(/\b\d{6}\b/)[0],
    nextLinkTo: async address =>
      (await nextMailTo(address)).text.match(/https?:\/\/\S+/)[0],
    start,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
