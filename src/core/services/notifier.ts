import type { Stop } from '../keepRunning';
import type { Permission } from './device';

export type AlertText = { title: string; body: string };
export type PendingAlert = AlertText & { id: string; at: Date };

export interface Notifier {
  permission(): Promise<Permission>;
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<Permission>;
  /** Replaces a pending alert with the same id. A null date means now; a past one rejects. */
  schedule(id: string, at: Date | null, text: AlertText): Promise<void>;
  /** Removes the alert, whether pending or delivered. */
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingAlert[]>;
  onTap(listener: () => void): Stop;
}
