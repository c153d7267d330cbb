import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { openPicker } from '@/features/places/application/placeRoutes';
import { StatusView, type StatusProps } from '@/shared/components';

import type { Planning } from '../../application/usePlan';

/** Stands where the results will be, while there are none. */
export function PlanStatus({
  planning: {
    plan: { status },
    failure,
    isAsking,
    retry,
  },
}: {
  planning: Planning;
}) {
  const { t } = useWording();
  const pickDestination = () => openPicker({ target: 'destination' });
  const pickOrigin = () => openPicker({ target: 'origin' });

  const chooseDestination = { label: t('picker.title.destination'), onPress: pickDestination };
  const chooseOrigin = { label: t('picker.title.origin'), onPress: pickOrigin };
  const tryAgain = { label: t('common.tryAgain'), onPress: retry };

  function describe(): StatusProps {
    if (status === 'locating') return { icon: 'loading', title: t('plan.locating') };
    if (status === 'needsOrigin') {
      return {
        icon: 'locate-outline',
        title: t('plan.needsOrigin'),
        help: t('plan.needsOriginHelp'),
        nextStep: chooseOrigin,
      };
    }
    if (status === 'alreadyThere') {
      return {
        icon: 'flag-outline',
        title: t('plan.alreadyThere'),
        help: t('plan.alreadyThereHelp'),
        nextStep: chooseDestination,
      };
    }
    if (!failure) return { icon: 'loading', title: t('plan.checking') };

    const words = { title: t(`failure.${failure}.title`), help: t(`failure.${failure}.help`) };
    if (failure === 'noRoute')
      return { ...words, icon: 'trail-sign-outline', nextStep: chooseDestination };
    if (failure === 'rateLimited') return { ...words, icon: 'hourglass-outline' };
    return { ...words, icon: isAsking ? 'loading' : 'cloud-offline-outline', nextStep: tryAgain };
  }

  return (
    <View style={styles.place}>
      <StatusView compact {...describe()} />
    </View>
  );
}

// As tall as the results, so that little moves when they arrive.
const styles = StyleSheet.create({ place: { minHeight: 128, justifyContent: 'center' } });
