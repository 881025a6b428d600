export interface Mailer {
  send(message: {to: string; subject: string; text: string}): Promise<void>;
}

export interface SmsSender {
  send(message: {to: string; text: string}): Promise<void>;
}
