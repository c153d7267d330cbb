import { createLiveActivity } from 'expo-widgets';

import { COUNTDOWN_URL } from '@/core/identity';
import type { LiveActivityContent, LiveActivity } from '@/core/services/liveActivity';

import type { AppleServices } from './appleServices';
import { countdownLayout } from './countdownLayout';

/** Turning stale is the only change that iOS makes to a Live Activity while the app is suspended. */
function staleDate({ isDue, departAtMs }: LiveActivityContent): Date | undefined {
  return isDue ? undefined : new Date(departAtMs);
}

export function createCountdownActivity(apple: AppleServices): LiveActivity {
  const activities = createLiveActivity('Countdown', countdownLayout);
  const find = (id: string) =>
    activities.getInstances().find((activity) => activity.getId() === id);

  return {
    isEnabled: () => apple.areActivitiesEnabled(),
    shownIds: () => activities.getInstances().map((activity) => activity.getId()),
    start: (content) => activities.start(content, COUNTDOWN_URL, staleDate(content)).getId(),
    // An update without the stale date would clear it.
    update: async (id, content) => find(id)?.update(content, staleDate(content)),
    // By default, an ended Live Activity lingers on the Lock Screen for hours.
    end: async (id) => find(id)?.end('immediate'),
  };
}
