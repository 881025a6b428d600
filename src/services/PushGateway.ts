import type {Alert, DeviceToken} from '@finalka/domain/alerts/schemas';

/** Resolves to true once the user has been shown the alert. Otherwise the alert is delivered again. */
type AlertHandler = (alert: Alert) => Promise<boolean>;

export interface PushGateway {
  /** Makes the signed-in user the only owner of `token`. */
  register(token: string, platform: DeviceToken['platform']): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: AlertHandler): () => void;
}
