import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { Banner } from '@/shared/components';

import { useStorageHealth } from './storageHealth';

export function StorageBanner() {
  const { t } = useWording();
  const health = useStorageHealth();
  const problem = useStore(health);
  if (!problem) return null;

  return (
    <Banner
      docked
      tone="danger"
      title={t(`storage.${problem}.title`)}
      help={t(`storage.${problem}.help`)}
      nextStep={
        problem === 'unsaved' ? { label: t('common.tryAgain'), onPress: health.retry } : undefined
      }
    />
  );
}
