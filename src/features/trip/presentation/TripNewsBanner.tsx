import { useWording } from '@/core/i18n/wording';
import { Banner } from '@/shared/components';

import { usePlanner } from '../application/plannerStore';
import { useRunningTrip } from '../application/tripStore';
import { notificationTexts } from '../application/tripText';
import { useShowCountdown } from '../application/useShowCountdown';

/** Carries a warning, or the time to leave, to a driver who is looking at another screen. */
export function TripNewsBanner({ isOnTripTab }: { isOnTripTab: boolean }) {
  const wording = useWording();
  const trip = useRunningTrip();
  const isPlanningAnother = usePlanner((planner) => planner.isPlanningAnother);
  const showCountdown = useShowCountdown();

  const isCountdownShowing = isOnTripTab && !isPlanningAnother;
  const hasNews = trip && (trip.state === 'due' || trip.warning !== 'none');
  if (isCountdownShowing || !hasNews) return null;

  const { title, body } = notificationTexts(trip, wording)[
    trip.state === 'due' ? 'departure' : 'warning'
  ];
  const nextStep = { label: wording.t('plan.backToCountdown'), onPress: showCountdown };
  return (
    <Banner
      docked
      silent={trip.state !== 'due'}
      tone="danger"
      title={title}
      help={body}
      nextStep={nextStep}
    />
  );
}
