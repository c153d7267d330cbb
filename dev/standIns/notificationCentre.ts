import type { Clock } from '@/core/services/device';
import type { Notifier } from '@/core/services/notifier';

import { standInPermission, type Conditions } from './conditions';
import { without, type Memory } from './memory';

const MAX_PENDING = 64;

/** Delivers by the clock alone, as iOS does for a suspended app. */
export function createNotificationCentre(clock: Clock, conditions: Conditions, memory: Memory) {
  const tapListeners = new Set<(id: string) => void>();
  const unheardTaps: string[] = [];

  function deliverDue(): Memory {
    for (const notification of memory.pending) {
      if (notification.localTime) notification.at = new Date(notification.localTime);
    }
    const due = memory.pending.filter(({ at }) => at <= clock.now());
    for (const notification of due.sort((a, b) => a.at.getTime() - b.at.getTime())) {
      remove(notification.id);
      memory.showing.push(notification);
      memory.delivered.push(notification);
    }
    return memory;
  }

  function remove(id: string): void {
    memory.pending = without(memory.pending, id);
    memory.showing = without(memory.showing, id);
  }

  const service: Notifier = {
    ...standInPermission(conditions, 'notifications'),

    async schedule(id, at, text, options) {
      if (conditions.notifications !== 'granted') throw new Error('Notifications are not allowed');
      if (at && at <= clock.now()) throw new Error('The date has passed');
      deliverDue();
      remove(id);
      if (memory.pending.length >= MAX_PENDING) throw new Error('iOS would drop one');
      const localTime = options?.followsLocalTime ? at?.toString().split(' GMT')[0] : undefined;
      memory.pending.push({ id, at: at ?? clock.now(), localTime, ...text });
    },

    async cancel(id) {
      deliverDue();
      remove(id);
    },

    pending: async () => deliverDue().pending,

    onTap(listener) {
      tapListeners.add(listener);
      unheardTaps.splice(0).forEach(listener);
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
    /** Taps the latest notification, unless another is named. */
    tap(id = deliverDue().delivered.at(-1)?.id ?? 'departure') {
      if (tapListeners.size === 0) unheardTaps.push(id);
      tapListeners.forEach((listener) => listener(id));
    },
  };
}
