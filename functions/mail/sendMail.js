import { agencyName, requireSetting } from '../core/settings.js';

const IMPLICIT_TLS_PORT = 465;
const PATIENCE_MS = 4000;

let transport;

async function connect() {
  const { createTransport } = await import('nodemailer');
  const host = requireSetting('KULIS_SMTP_HOST');
  const port = Number(requireSetting('KULIS_SMTP_PORT'));
  const user = process.env.KULIS_SMTP_USER;
  return createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Mail carries temporary passwords, so it never leaves this machine unencrypted.
    requireTLS: host !== '127.0.0.1',
    auth: user ? { user, pass: requireSetting('KULIS_SMTP_PASSWORD') } : undefined,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: 2 * PATIENCE_MS,
  });
}

export async function sendMail({ to, subject, text }) {
  transport ??= await connect();
  const from = { name: agencyName(), address: requireSetting('KULIS_MAIL_FROM') };
  await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
}
