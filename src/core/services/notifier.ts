import type { Permission, Unsubscribe } from './device';

export type NotificationText = { title: string; body: string };
export type PendingNotification = NotificationText & { id: string; at: Date };

export interface Notifier {
  permission(): Promise<Permission>;
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<Permission>;
  /** Replaces any notification with the same id. A null date means now, and a past one rejects. */
  schedule(id: string, at: Date | null, text: NotificationText): Promise<void>;
  /** Removes the notification, whether pending or delivered. */
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingNotification[]>;
  onTap(listener: () => void): Unsubscribe;
}
