/** `connection` is silent and meant for the foreground service. */
export type NotificationChannelId =
  'start' | 'time_change' | 'final_table' | 'general' | 'connection';

export interface LocalNotification {
  /** Reusing an id replaces the earlier notification. */
  id: string;
  channel: {id: NotificationChannelId; name: string};
  title: string;
  body: string;
  /** The link of the screen that a press opens. */
  path: string;
}

export interface Notifications {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Resolves to false when the system does not allow it, or while a tab of the web app is visible. */
  show(notification: LocalNotification): Promise<boolean>;
  /** Resolves to true only when it will fire on time with the app closed. */
  schedule(notification: LocalNotification, fireAt: Date): Promise<boolean>;
  getScheduledIds(): Promise<string[]>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the press that cold-started the app. Returns the unsubscribe function. */
  onPress(listener: (path: string) => void): () => void;
  /** Android only: without this permission a scheduled notification can be an hour late. */
  exactAlarms?: {
    hasPermission(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
  /** Android only: keeps the socket open in the background. */
  foregroundService?: {
    /** Resolves to false in the background, where Android forbids starting a service. */
    start(notification: LocalNotification): Promise<boolean>;
    stop(): Promise<void>;
  };
}
