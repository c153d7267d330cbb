import { createLiveActivity } from 'expo-widgets';

import { COUNTDOWN_URL } from '@/core/identity';
import type { CardContent, LiveActivity } from '@/core/services/liveActivity';

import type { AppleServices } from './appleServices';
import { countdownLayout } from './countdownLayout';

/** Turning stale is the only change that iOS makes to a card while the app is suspended. */
function staleDate({ isDue, departAtMs }: CardContent): Date | undefined {
  return isDue ? undefined : new Date(departAtMs);
}

export function createCountdownActivity(apple: AppleServices): LiveActivity {
  const cards = createLiveActivity('Countdown', countdownLayout);
  const find = (id: string) => cards.getInstances().find((card) => card.getId() === id);

  return {
    isEnabled: () => apple.areActivitiesEnabled(),
    runningIds: () => cards.getInstances().map((card) => card.getId()),
    start: (content) => cards.start(content, COUNTDOWN_URL, staleDate(content)).getId(),
    // An update without the stale date would clear it.
    update: async (id, content) => find(id)?.update(content, staleDate(content)),
    // By default, an ended card lingers on the Lock Screen for hours.
    end: async (id) => find(id)?.end('immediate'),
  };
}
