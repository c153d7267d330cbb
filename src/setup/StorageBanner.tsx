import { useWording } from '@/core/i18n/wording';
import { useStorage } from '@/core/storage/storageStore';
import { useTrip } from '@/features/trip/application/tripStore';
import { Banner } from '@/shared/components';

/** Shows the most serious thing that is wrong with the stored data. */
export function StorageBanner() {
  const { t } = useWording();
  const problem = useStorage(({ problems }) => Object.values(problems).find(Boolean));
  const retryWrites = useStorage((storage) => storage.retryWrites);
  const hasDamageNotice = useStorage((storage) => storage.hasDamageNotice);
  const closeDamageNotice = useStorage((storage) => storage.closeDamageNotice);
  const hasLeftovers = useTrip((trips) => trips.hasLeftovers && !trips.trip);
  const clearLeftovers = useTrip((trips) => trips.clearLeftovers);

  const notice = problem || (hasLeftovers && 'leftovers') || (hasDamageNotice && 'damaged');
  if (!notice) return null;

  const nextSteps = {
    unreadable: undefined,
    newerFormat: undefined,
    unsaved: { label: t('common.tryAgain'), onPress: retryWrites },
    leftovers: { label: t('places.clear'), onPress: clearLeftovers },
    damaged: { label: t('common.close'), onPress: closeDamageNotice },
  };
  return (
    <Banner
      docked
      tone="danger"
      title={t(`storage.${notice}.title`)}
      help={t(`storage.${notice}.help`)}
      nextStep={nextSteps[notice]}
    />
  );
}
