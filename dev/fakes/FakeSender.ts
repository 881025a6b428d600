import type {Mailer, SmsSender} from '../../server/src/messaging/senders';

export interface SentMessage {
  to: string;
  subject?: string;
  text: string;
}

/** Records mail or SMS instead of sending it. */
export class FakeSender implements Mailer, SmsSender {
  readonly messages: SentMessage[] = [];
  isAvailable = true;

  async send(message: SentMessage): Promise<void> {
    if (!this.isAvailable) {
      throw new Error('FakeSender.isAvailable is false');
    }
    this.messages.push(message);
  }

  getMessagesTo(contact: string): SentMessage[] {
    return this.messages.filter(message => message.to === contact);
  }

  getLastCode(contact: string): string | undefined {
    return this.getMessagesTo(contact)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
  }
}
