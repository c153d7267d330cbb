import { ScrollView, StyleSheet, View } from 'react-native';

import { attempt } from '@/core/attempt';
import { useWording } from '@/core/i18n/wording';
import { APP_VERSION, PRIVACY_POLICY_URL } from '@/core/identity';
import { useServices } from '@/core/services';
import { space } from '@/core/theme';
import { AppText, Card, Page, Row, SectionTitle, Wordmark } from '@/shared/components';

// Names and licences, which are not translated.
const CREDITS = [
  'Rubik © 2015 The Rubik Project Authors, SIL Open Font License 1.1',
  'Ionicons © Ionic, MIT License',
];

export function AboutScreen() {
  const { t } = useWording();
  const { log, system } = useServices();
  const openPolicy = () =>
    attempt(log, 'open privacy policy', () => system.openUrl(PRIVACY_POLICY_URL));
  return (
    <Page kind="pushed" title={t('settings.about')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <Wordmark />
          <AppText variant="small" quiet>
            {t('about.version', { version: APP_VERSION })}
          </AppText>
        </View>
        <Section title={t('about.predictions')} paragraphs={[t('about.predictionsHelp')]} />
        <Section
          title={t('about.privacy')}
          paragraphs={[t('about.onPhone'), t('about.toApple'), t('about.whileLocked')]}
        />
        {!!PRIVACY_POLICY_URL && (
          <Card style={styles.link}>
            <Row title={t('about.privacyPolicy')} endIcon="open-outline" onPress={openPolicy} />
          </Card>
        )}
        <Section title={t('about.credits')} paragraphs={CREDITS} />
      </ScrollView>
    </Page>
  );
}

function Section({ title, paragraphs }: { title: string; paragraphs: string[] }) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} variant="small">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  identity: { alignItems: 'center', gap: space.sm },
  link: { marginTop: space.sm },
  card: { gap: space.md, paddingVertical: space.md },
});
