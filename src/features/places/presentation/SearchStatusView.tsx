import { useWording } from '@/core/i18n/wording';
import { StatusView } from '@/shared/components';

import type { Search } from '../application/useSearch';

type Props = { search: Search; hasRows: boolean; onDropPin(): void };

/** Stands under whatever rows there are. */
export function SearchStatusView({ search: { status, retry }, hasRows, onDropPin }: Props) {
  const { t } = useWording();
  switch (status) {
    case 'blank':
    case 'tooLong':
      return null;
    case 'searching':
      return <StatusView icon="loading" title={t('picker.searching')} />;
    case 'unreadableLink':
      return (
        <StatusView
          icon="link-outline"
          title={t('picker.unreadableLink')}
          help={t('picker.unreadableLinkHelp')}
        />
      );
    case 'answered':
      if (hasRows) return null;
      return (
        <StatusView
          icon="search"
          title={t('picker.noMatch')}
          help={t('picker.noMatchHelp')}
          nextStep={{ label: t('picker.dropPin'), onPress: onDropPin }}
        />
      );
    case 'rateLimited':
      return (
        <StatusView
          icon="hourglass-outline"
          title={t('failure.rateLimited.title')}
          help={t('failure.rateLimited.help')}
        />
      );
    default:
      return (
        <StatusView
          icon="cloud-offline-outline"
          title={t('picker.failed')}
          help={t(`failure.${status}.help`)}
          nextStep={{ label: t('common.tryAgain'), onPress: retry }}
        />
      );
  }
}
