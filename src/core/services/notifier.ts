import type { Permission, Unsubscribe } from './device';

export type NotificationText = { title: string; body: string };
export type PendingNotification = NotificationText & { id: string; at: Date };

/** With `followsLocalTime`, it keeps its time of day if the phone changes zone. */
type ScheduleOptions = { followsLocalTime: boolean };

export interface Notifier {
  permission(): Promise<Permission>;
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<Permission>;
  /** Replaces any notification with the same id. A null date means now, and a past one rejects. */
  schedule(
    id: string,
    at: Date | null,
    text: NotificationText,
    options?: ScheduleOptions,
  ): Promise<void>;
  /** Removes the notification, whether pending or delivered. */
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingNotification[]>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
