import { useWording } from '@/core/i18n/wording';
import type { RouteFailure } from '@/core/services/routeService';
import { Banner } from '@/shared/components';

/** A check failed, but an earlier estimate is still on screen. */
export function FailureBanner({ failure, onRetry }: { failure: RouteFailure; onRetry(): void }) {
  const { t } = useWording();
  return (
    <Banner
      tone="caution"
      title={t(`failure.${failure}.title`)}
      help={t(`failure.${failure}.help`)}
      nextStep={
        failure === 'rateLimited' ? undefined : { label: t('common.tryAgain'), onPress: onRetry }
      }
    />
  );
}
