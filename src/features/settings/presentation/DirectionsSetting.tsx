import { useWording } from '@/core/i18n/wording';
import { ChoiceList, SectionTitle } from '@/shared/components';

import { useInstalledDirectionsApps } from '../application/directionsApps';
import { usePreferences, useSettings } from '../application/settingsStore';

/** Shown only when there is another maps app to choose. */
export function DirectionsSetting() {
  const { t } = useWording();
  const change = useSettings((settings) => settings.change);
  const { directionsApp } = usePreferences();
  const installed = useInstalledDirectionsApps();
  if (installed.length < 2) return null;

  const names = { apple: t('settings.appleMaps'), google: 'Google Maps', waze: 'Waze' };
  const chosen = installed.includes(directionsApp) ? directionsApp : 'apple';
  return (
    <>
      <SectionTitle>{t('settings.directionsApp')}</SectionTitle>
      <ChoiceList
        choices={installed.map((app) => ({
          title: names[app],
          isChosen: app === chosen,
          onPress: () => change({ directionsApp: app }),
        }))}
      />
    </>
  );
}
