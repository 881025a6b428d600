import {createTransport} from 'nodemailer';
import type {Config} from '../config';
import {SEND_TIMEOUT_MS, type Mailer} from './senders';

/** Opens a connection for each message, so an outage leaves no state to recover. */
export function createSmtpMailer(
  {SMTP_URL, MAIL_FROM}: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs: number = SEND_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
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
