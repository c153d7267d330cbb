import { useWording } from '@/core/i18n/wording';
import { useStorage } from '@/core/storage/storageStore';
import { Banner } from '@/shared/components';

export function StorageBanner() {
  const { t } = useWording();
  const problem = useStorage(({ problems }) => Object.values(problems).find(Boolean));
  const retryWrites = useStorage((storage) => storage.retryWrites);
  if (!problem) return null;

  return (
    <Banner
      docked
      tone="danger"
      title={t(`storage.${problem}.title`)}
      help={t(`storage.${problem}.help`)}
      nextStep={
        problem === 'unsaved' ? { label: t('common.tryAgain'), onPress: retryWrites } : undefined
      }
    />
  );
}
