import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Palette } from '@/core/theme';
import { useAnnouncement } from '@/core/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { NextStep } from './StatusView';
import { Tappable } from './Tappable';

const tones = (colors: Palette) =>
  ({
    danger: { icon: 'warning', ink: colors.danger, ground: colors.dangerTint },
    caution: { icon: 'alert-circle', ink: colors.caution, ground: colors.cautionTint },
    note: { icon: 'information-circle', ink: colors.action, ground: colors.actionTint },
  }) as const;

type Props = {
  tone: 'danger' | 'caution' | 'note';
  title: string;
  help: string;
  nextStep?: NextStep;
  /** Runs from edge to edge, above the tab bar. */
  docked?: boolean;
  /** For news that VoiceOver has already been given. */
  silent?: boolean;
};

export function Banner({ tone, title, help, nextStep, docked, silent }: Props) {
  useAnnouncement(silent ? null : title);
  const { icon, ink, ground } = tones(usePalette())[tone];
  return (
    <View style={[styles.banner, docked && styles.docked, { backgroundColor: ground }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <View accessible role="alert">
          <AppText variant="small" bold color={ink} maxFontSizeMultiplier={2}>
            {title}
          </AppText>
          <AppText variant="small" color={ink} maxFontSizeMultiplier={2}>
            {help}
          </AppText>
        </View>
        {nextStep && (
          <Tappable hitSlop={space.md} onPress={() => nextStep.onPress()} style={styles.step}>
            <AppText variant="small" bold color={ink} maxFontSizeMultiplier={2} style={styles.link}>
              {nextStep.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.banner,
  },
  docked: { paddingHorizontal: space.lg, borderRadius: 0 },
  words: { flex: 1, paddingVertical: space.md },
  step: { paddingTop: space.sm },
  link: { textDecorationLine: 'underline' },
});
