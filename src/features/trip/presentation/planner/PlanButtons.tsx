import { useState } from 'react';

import { useWording } from '@/core/i18n/wording';
import { MAX_UPCOMING } from '@/features/upcoming/domain/upcomingTrip';
import { AppText, Button, Dialog, SideBySide } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { useOpenDirections } from '../../application/useOpenDirections';
import type { Planning } from '../../application/usePlan';
import { useSaveUpcoming } from '../../application/useSaveUpcoming';
import { isBeyondWheel, isForLater } from '../../domain/draft';
import { canStart } from '../../domain/plan';
import { StartButton } from './StartButton';

export function PlanButtons({ planning, now }: { planning: Planning; now: Date }) {
  const { t } = useWording();
  const openDirections = useOpenDirections();
  const isSaved = usePlanner((planner) => !!planner.editing?.occurrence);
  const [hasTooMany, setHasTooMany] = useState(false);
  const save = useSaveUpcoming(planning, () => setHasTooMany(true));

  const { draft, plan, failure } = planning;
  const isLate = plan.status === 'ready' && plan.isLate;
  const offersSave = isSaved || isForLater(draft, now);
  const offersStart = isSaved ? !isLate && !isBeyondWheel(draft, now) : !offersSave;
  // A repeat that is late today is still good for its other days.
  const canSave = canStart(plan) || (isLate && draft.weekdays.length > 0);

  return (
    <>
      {offersSave && failure && plan.status !== 'ready' && (
        <AppText variant="caption" quiet align="center">
          {t('upcoming.needsEstimate')}
        </AppText>
      )}
      <SideBySide>
        {offersSave && (
          <Button
            grows
            variant={isSaved && (offersStart || isLate) ? 'outline' : 'primary'}
            icon={isSaved ? undefined : 'notifications-outline'}
            label={t(isSaved ? 'common.save' : 'upcoming.remindMe')}
            disabled={!canSave}
            isBusy={save.isWaiting}
            onPress={save.submit}
          />
        )}
        {offersStart && (
          <StartButton
            planning={planning}
            isAlone={!isLate && !offersSave}
            now={now}
            onRemind={save.submit}
          />
        )}
        {isLate && (
          <Button
            grows
            variant={offersSave && !isSaved ? 'outline' : 'primary'}
            icon="navigate"
            label={t('trip.directions')}
            onPress={() => openDirections(draft)}
          />
        )}
      </SideBySide>
      {hasTooMany && (
        <Dialog
          title={t('upcoming.full.title')}
          help={t('upcoming.full.help', { max: MAX_UPCOMING })}
          cancelLabel={t('common.close')}
          onClose={() => setHasTooMany(false)}
        />
      )}
    </>
  );
}
