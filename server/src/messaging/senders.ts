export interface Mailer {
  send(message: {to: string; subject: string; text: string}): Promise<void>;
}

export interface SmsSender {
  send(message: {to: string; text: string}): Promise<void>;
}

/** Shorter than the app's request timeout, so that the user sees the real cause of a failed send. */
export const SEND_TIMEOUT_MS = 10_000;
