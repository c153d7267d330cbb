import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { LANGUAGE_NAMES } from '@/core/i18n/languages';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import {
  AppText,
  Card,
  Divider,
  IconDisc,
  Page,
  Row,
  SectionTitle,
  SwitchRow,
} from '@/shared/components';

import { usePreferences, useSettings } from '../application/settingsStore';
import { DirectionsSetting } from './DirectionsSetting';
import { NumberSetting } from './NumberSetting';
import { ShareButton } from './ShareButton';

export function SettingsScreen() {
  const { t } = useWording();
  const change = useSettings((settings) => settings.change);
  const manageNotifications = useSettings((settings) => settings.manageNotifications);
  const setChecksWhileLocked = useSettings((settings) => settings.setChecksWhileLocked);
  const { language, fiveMinuteSteps, checksWhileLocked } = usePreferences();
  const permission = useSettings((settings) => settings.notificationPermission);

  return (
    <Page kind="tab" title={t('tabs.settings')} action={<ShareButton />}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle>{t('settings.general')}</SectionTitle>
        <Card>
          <Row
            title={t('settings.language')}
            detail={language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language]}
            leading={<IconDisc icon="language" />}
            endIcon="chevron-forward"
            onPress={() => router.navigate('/language')}
          />
          <Divider />
          <Row
            title={t('settings.about')}
            leading={<IconDisc icon="shield-checkmark" />}
            endIcon="chevron-forward"
            onPress={() => router.navigate('/about')}
          />
        </Card>

        <SectionTitle>{t('settings.planning')}</SectionTitle>
        <Card>
          <NumberSetting
            name="defaultBufferMin"
            unit="minutes"
            label={t('settings.defaultBuffer')}
          />
          <Divider />
          <SwitchRow
            label={t('settings.fiveMinuteSteps')}
            isOn={fiveMinuteSteps}
            onChange={(isOn) => change({ fiveMinuteSteps: isOn })}
          />
        </Card>

        <SectionTitle>{t('settings.traffic')}</SectionTitle>
        <Card>
          <Row
            title={t('settings.notifications')}
            detail={permission ? t(`settings.permission.${permission}`) : undefined}
            leading={
              <IconDisc icon={permission === 'denied' ? 'notifications-off' : 'notifications'} />
            }
            endIcon="open-outline"
            onPress={manageNotifications}
          />
          <Divider />
          <SwitchRow
            label={t('locked.title')}
            help={t('locked.help')}
            isOn={checksWhileLocked}
            onChange={setChecksWhileLocked}
          />
          <Divider />
          <NumberSetting
            name="foregroundRecheckSec"
            unit="seconds"
            label={t('settings.recheckInterval')}
          />
          <Divider />
          <NumberSetting name="warnThresholdMin" unit="minutes" label={t('settings.warnMinutes')} />
          <Divider />
          <NumberSetting name="warnThresholdPct" unit="percent" label={t('settings.warnPercent')} />
        </Card>
        <AppText variant="caption" quiet style={styles.help}>
          {t('settings.trafficHelp')}
        </AppText>
        <AppText variant="caption" quiet style={styles.help}>
          {t('settings.silentHelp')}
        </AppText>

        <DirectionsSetting />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  help: { paddingHorizontal: space.md, paddingTop: space.sm },
});
