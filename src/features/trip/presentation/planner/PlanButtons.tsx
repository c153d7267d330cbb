import { useWording } from '@/core/i18n/wording';
import { Button, SideBySide } from '@/shared/components';

import { useOpenDirections } from '../../application/useOpenDirections';
import type { Planning } from '../../application/usePlan';
import { StartButton } from './StartButton';

export function PlanButtons({ planning, now }: { planning: Planning; now: Date }) {
  const { t } = useWording();
  const openDirections = useOpenDirections();
  const { draft, plan } = planning;
  const isLate = plan.status === 'ready' && plan.isLate;

  return (
    <SideBySide>
      <StartButton planning={planning} isAlone={!isLate} now={now} />
      {isLate && (
        <Button
          grows
          icon="navigate"
          label={t('trip.directions')}
          onPress={() => openDirections(draft)}
        />
      )}
    </SideBySide>
  );
}
