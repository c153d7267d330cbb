import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { useWording } from '@/core/i18n/wording';
import { MissingAddresses } from '@/features/trip/presentation/MissingAddresses';
import { TripAboveTabs } from '@/features/trip/presentation/TripElsewhere';
import { TabBar } from '@/shared/components';

import { StorageBanner } from './StorageBanner';

export function AppTabs() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabsFoot {...bar} />} />
      <MissingAddresses />
    </>
  );
}

/** The tab bar, under whatever the driver must see on every tab. */
function TabsFoot(bar: BottomTabBarProps) {
  const { t } = useWording();
  return (
    <>
      <TripAboveTabs isOnTripTab={bar.state.routes[bar.state.index]?.name === 'index'} />
      <StorageBanner />
      <TabBar
        {...bar}
        tabs={[
          {
            route: 'index',
            label: t('tabs.trip'),
            icon: 'car-sport-outline',
            activeIcon: 'car-sport',
          },
          {
            route: 'places',
            label: t('tabs.places'),
            icon: 'bookmark-outline',
            activeIcon: 'bookmark',
          },
          {
            route: 'settings',
            label: t('tabs.settings'),
            icon: 'settings-outline',
            activeIcon: 'settings',
          },
        ]}
      />
    </>
  );
}
