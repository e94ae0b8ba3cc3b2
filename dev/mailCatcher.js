import { once } from 'node:events';
import http from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../test/emulators/environment.js';

/**
 * An SMTP server that keeps what it gets. On the mailbox port, GET / lists the mail, DELETE / empties it,
 * and PUT or DELETE /outage turns senders away or lets them in again.
 */
export async function startMailCatcher({ ports, onMail }) {
  let mails = [];
  let isDown = false;

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) =>
      done(isDown ? Object.assign(new Error('Try again later'), { responseCode: 421 }) : null),
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject, text }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
        mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const mailbox = http.createServer(({ method, url }, response) => {
    if (url === '/outage') isDown = method === 'PUT';
    else if (method === 'DELETE') [mails, isDown] = [[], false];
    response
      .writeHead(200, { 'content-type': 'application/json; charset=utf-8', connection: 'close' })
      .end(JSON.stringify(mails));
  });

  await Promise.all([
    once(smtp.listen(ports.smtp, LOOPBACK), 'listening'),
    once(mailbox.listen(ports.mailbox, LOOPBACK), 'listening'),
  ]);
  return { stop: () => [smtp, mailbox].forEach((server) => server.close()) };
}
