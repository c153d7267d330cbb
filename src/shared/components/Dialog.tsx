import { Modal, ScrollView, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook } from '@/core/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { DirectionView } from './DirectionView';
import { SideBySide } from './SideBySide';

type Props = {
  title: string;
  help?: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
};

/** Asks before something is lost. Mount it to show it; either answer calls `onClose`. */
export function Dialog({ title, help, confirmLabel, onConfirm, onClose }: Props) {
  const styles = useStyles();
  const { t } = useWording();

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <DirectionView style={styles.scrim}>
        <View aria-modal onAccessibilityEscape={onClose} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!help && <AppText quiet>{help}</AppText>}
            <SideBySide style={styles.answers}>
              <Button grows variant="outline" label={t('common.cancel')} onPress={onClose} />
              <Button grows label={confirmLabel} onPress={confirm} />
            </SideBySide>
          </ScrollView>
        </View>
      </DirectionView>
    </Modal>
  );
}

const useStyles = stylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 350,
    maxHeight: '85%',
    borderRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl },
  answers: { marginTop: space.md },
}));
