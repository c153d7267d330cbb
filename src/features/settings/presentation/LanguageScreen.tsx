import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@/core/i18n/languages';
import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { Card, Divider, Page, Row } from '@/shared/components';

import { usePreferences, useSettings } from '../application/settingsStore';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useWording();
  const change = useSettings((settings) => settings.change);
  const chosen = usePreferences().language;

  return (
    <Page kind="pushed" title={t('settings.language')}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card role="radiogroup">
          {CHOICES.map((language, index) => (
            <Fragment key={language}>
              {index > 0 && <Divider />}
              <Row
                role="radio"
                aria-checked={language === chosen}
                title={language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language]}
                accessibilityLanguage={language === 'system' ? undefined : language}
                endIcon={language === chosen ? 'checkmark-circle' : undefined}
                onPress={() => change({ language })}
              />
            </Fragment>
          ))}
        </Card>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, paddingTop: space.sm } });
