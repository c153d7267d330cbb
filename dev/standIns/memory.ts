import type { LiveActivityContent } from '@/core/services/liveActivity';
import type { PendingNotification } from '@/core/services/notifier';

export type Activity = {
  id: string;
  content: LiveActivityContent;
  startedAt: Date;
  updatedAt: Date;
};

/** What iOS keeps while the app is not running. It is plain data, so the preview can store it. */
export type Memory = {
  /** One with a `localTime` fires when the phone's clock reads that, in whatever zone. */
  pending: (PendingNotification & { localTime?: string })[];
  showing: PendingNotification[];
  delivered: PendingNotification[];
  activities: Activity[];
  activityCount: number;
};

export function emptyMemory(): Memory {
  return { pending: [], showing: [], delivered: [], activities: [], activityCount: 0 };
}

export function without<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
