import { ScrollView, StyleSheet } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@/core/i18n/languages';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { ChoiceList, Page } from '@/shared/components';

import { usePreferences, useSettings } from '../application/settingsStore';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useWording();
  const change = useSettings((settings) => settings.change);
  const chosen = usePreferences().language;

  return (
    <Page kind="pushed" title={t('settings.language')}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChoiceList
          choices={CHOICES.map((language) => ({
            title: language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language],
            accessibilityLanguage: language === 'system' ? undefined : language,
            isChosen: language === chosen,
            onPress: () => change({ language }),
          }))}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, paddingTop: space.sm } });
