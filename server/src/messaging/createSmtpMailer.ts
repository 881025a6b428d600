import {createTransport} from 'nodemailer';
import type {Config} from '../config';
import {SEND_TIMEOUT_MS, type Mailer} from './senders';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Opens a connection for each message, so an outage leaves no state to recover. */
export function createSmtpMailer(
  {SMTP_URL, MAIL_FROM}: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs: number = SEND_TIMEOUT_MS,
): Mailer {
  const {hostname, password} = new URL(SMTP_URL);
  const transport = createTransport({
    url: SMTP_URL,
    // By default, the password is sent in plain text to a server that does not offer STARTTLS.
    requireTLS: password !== '' && !LOOPBACK_HOSTS.includes(hostname),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({to, subject, text}) {
      await transport.sendMail({
        from: MAIL_FROM,
        to,
        subject,
        text,
        headers: {'Auto-Submitted': 'auto-generated'},
      });
    },
  };
}
