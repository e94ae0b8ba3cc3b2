import { randomUUID } from 'node:crypto';
import { agencyName, requireSetting } from '../core/settings.js';

const IMPLICIT_TLS_PORT = 465;
const CONNECT_WITHIN_MS = 15 * 1000;
/** A server may scan a mail for a long time before it answers, and giving up then would send it twice. */
const ANSWER_WITHIN_MS = 60 * 1000;

/** The enhanced status codes that speak of the recipient. Any other refusal may be about the agency as a sender. */
const NO_SUCH_RECIPIENT = /^5\d\d[ -]#?5\.(1\.(1|2|3|6|10)|2\.1)\b/;

/** Why a mail failed: `address`, `signIn`, `refused` or `unreachable`. */
export function causeOf({ code, command, response }) {
  if (command === 'RCPT TO' && NO_SUCH_RECIPIENT.test(response)) return 'address';
  if (code === 'EAUTH') return 'signIn';
  return ['EENVELOPE', 'EMESSAGE'].includes(code) ? 'refused' : 'unreachable';
}

/** Gives `work` a `send({ to, subject, text, mailId? })` whose mails share one connection and one login. */
export async function withMailServer(work) {
  const { createTransport } = await import('nodemailer');
  const host = requireSetting('KULIS_SMTP_HOST');
  const port = Number(requireSetting('KULIS_SMTP_PORT'));
  const user = process.env.KULIS_SMTP_USER;
  const from = { name: agencyName(), address: requireSetting('KULIS_MAIL_FROM') };
  const domain = from.address.split('@').at(-1);
  const transport = createTransport({
    host,
    port,
    name: domain,
    secure: port === IMPLICIT_TLS_PORT,
    // Mail carries temporary passwords, so it never leaves this machine unencrypted.
    requireTLS: host !== '127.0.0.1',
    auth: user ? { user, pass: requireSetting('KULIS_SMTP_PASSWORD') } : undefined,
    pool: true,
    maxConnections: 1,
    maxRequeues: 0,
    connectionTimeout: CONNECT_WITHIN_MS,
    greetingTimeout: CONNECT_WITHIN_MS,
    socketTimeout: ANSWER_WITHIN_MS,
  });
  // A retry keeps its Message-ID, by which a mailbox drops a second copy.
  const send = ({ to, subject, text, mailId = randomUUID() }) =>
    transport.sendMail({ from, to: { name: '', address: to }, subject, text, messageId: `<${mailId}@${domain}>` });
  try {
    return await work(send);
  } finally {
    transport.close();
  }
}

/** At once and only once, for a mail whose sender waits for the outcome. All else goes through the outbox. */
export const sendMail = (mail) => withMailServer((send) => send(mail));
