import type { Clock } from '@/core/services/device';
import type { Notifier, PendingNotification } from '@/core/services/notifier';

import { standInPermission, type Conditions } from './conditions';

/** Delivers by the clock alone, as iOS does for a suspended app. */
export function createNotificationCentre(clock: Clock, conditions: Conditions) {
  const waiting = new Map<string, PendingNotification>();
  const showing = new Map<string, PendingNotification>();
  const delivered: PendingNotification[] = [];
  const tapListeners = new Set<() => void>();

  function deliverDue() {
    const due = [...waiting.values()].filter(({ at }) => at <= clock.now());
    for (const notification of due.sort((a, b) => a.at.getTime() - b.at.getTime())) {
      waiting.delete(notification.id);
      showing.set(notification.id, notification);
      delivered.push(notification);
    }
    return { pending: [...waiting.values()], showing: [...showing.values()], delivered };
  }

  const service: Notifier = {
    ...standInPermission(conditions, 'notifications'),

    async schedule(id, at, text) {
      if (conditions.notifications !== 'granted') throw new Error('Notifications are not allowed');
      if (at && at <= clock.now()) throw new Error('The date has passed');
      deliverDue();
      showing.delete(id);
      waiting.set(id, { id, at: at ?? clock.now(), ...text });
    },

    async cancel(id) {
      deliverDue();
      waiting.delete(id);
      showing.delete(id);
    },

    pending: async () => deliverDue().pending,

    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };

  return {
    service,
    pending: () => deliverDue().pending,
    /** Delivered, and not yet cleared. */
    showing: () => deliverDue().showing,
    /** Everything ever delivered, oldest first. */
    delivered: () => deliverDue().delivered,
    tap: () => tapListeners.forEach((listener) => listener()),
  };
}
