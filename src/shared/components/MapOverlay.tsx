import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';

import { IconButton } from './IconButton';

type Props = { onBack?(): void; children?: ReactNode };

/** Floats controls over the top of a map, clear of the status bar. */
export function MapOverlay({ onBack, children }: Props) {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: top + space.sm }]}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          variant="floating"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
