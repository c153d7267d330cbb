import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { StatusView, type StatusProps } from '@/shared/components';

import { useTrips } from '../../application/hooks';
import type { Plan } from '../../domain/plan';
import { usePlanPickers } from './usePlanPickers';

/** Stands where the results will be, while there are none. */
export function PlanStatus({ status }: { status: Exclude<Plan['status'], 'ready'> }) {
  const { t } = useWording();
  const { planner } = useTrips();
  const { pickDestination, pickOrigin } = usePlanPickers();
  const failure = useStore(planner.failure);

  const chooseDestination = { label: t('picker.title.destination'), onPress: pickDestination };
  const chooseOrigin = { label: t('picker.title.origin'), onPress: pickOrigin };
  const tryAgain = { label: t('common.tryAgain'), onPress: planner.retry };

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
    return { ...words, icon: 'cloud-offline-outline', nextStep: tryAgain };
  }

  return (
    <View style={styles.place}>
      <StatusView compact {...describe()} />
    </View>
  );
}

// As tall as the results, so that the wheel does not jump under a thumb when they arrive.
const styles = StyleSheet.create({ place: { minHeight: 128, justifyContent: 'center' } });
