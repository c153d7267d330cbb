import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { usePalette } from '@/core/theme';
import { IconDisc, Row } from '@/shared/components';

import { locate, useLocationRequest } from '../application/location';
import type { PickParams } from '../application/placeRoutes';
import { pinSpot, type Spot } from '../domain/spot';

type Props = { target: PickParams['target']; onFollow(): void; onPick(spot: Spot): void };

/** A start point goes on following the driver. Any other place is fixed where they are now. */
export function CurrentLocationRow({ target, onFollow, onPick }: Props) {
  const colors = usePalette();
  const { t } = useWording();
  const { locator, system } = useServices();
  const { mutateAsync: askForLocation } = useLocationRequest();

  const { mutate, data, isPending, isError } = useMutation({
    mutationKey: ['current location'],
    async mutationFn() {
      if ((await askForLocation()) !== 'granted') {
        // Once refused, iOS shows no prompt: only Settings can turn location back on.
        await system.openSettings();
        return null;
      }
      return target === 'origin' ? 'follow' : (await locate(locator)).point;
    },
  });

  const choose = () =>
    mutate(undefined, {
      onSuccess(answer) {
        if (answer === 'follow') onFollow();
        else if (answer) onPick(pinSpot(answer));
        if (target === 'origin') router.back();
      },
    });

  const problem = isError || data === null ? t('plan.needsOriginHelp') : '';
  return (
    <Row
      title={t('picker.currentLocation')}
      titleColor={colors.action}
      detail={isPending ? t('plan.locating') : problem}
      leading={<IconDisc icon="navigate" />}
      onPress={choose}
    />
  );
}
