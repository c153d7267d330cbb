import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/services';
import { useUpcomingStore } from '@/features/upcoming/application/upcomingStore';
import { occurrenceFor } from '@/features/upcoming/domain/reminders';

import { usePlanner } from './plannerStore';
import { useTrip } from './tripStore';
import { useShowCountdown } from './useShowCountdown';

/** A tap on a reminder opens its trip. A tap on any other notification re-checks the running one. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const upcoming = useUpcomingStore();
  const showCountdown = useShowCountdown();
  const openReminder = usePlanner((planner) => planner.openReminder);
  const recheck = useTrip((trips) => trips.recheck);

  const onTap = useEffectEvent((id: string) => {
    showCountdown();
    const occurrence = occurrenceFor(id, upcoming.getState().trips);
    if (occurrence) openReminder(occurrence, null);
    else void recheck();
  });

  useEffect(() => notifier.onTap((id) => onTap(id)), [notifier]);
}
