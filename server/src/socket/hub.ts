import type {AccessChange, BusMessage, Topic} from './bus';

export interface Subscriber {
  sendSerialized(frame: Buffer): void;
  handleAccessChange(change: AccessChange): void;
  close(code: number): void;
}

/** Routes bus messages to this server's connections. */
export class SocketHub {
  private readonly subscribersByTopic = new Map<Topic, Set<Subscriber>>();

  subscribe(topic: Topic, subscriber: Subscriber): void {
    const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
    this.subscribersByTopic.set(topic, subscribers.add(subscriber));
  }

  unsubscribe(topic: Topic, subscriber: Subscriber): void {
    const subscribers = this.subscribersByTopic.get(topic);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) {
      this.subscribersByTopic.delete(topic);
    }
  }

  dispatch({topic, frame, accessChange, closeCode}: BusMessage): void {
    const subscribers = this.subscribersByTopic.get(topic);
    if (!subscribers) {
      return;
    }
    const serializedFrame = frame && Buffer.from(JSON.stringify(frame));
    for (const subscriber of subscribers) {
      if (serializedFrame) {
        subscriber.sendSerialized(serializedFrame);
      }
      if (accessChange) {
        subscriber.handleAccessChange(accessChange);
      }
      if (closeCode) {
        subscriber.close(closeCode);
      }
    }
  }
}
