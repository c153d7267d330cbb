import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook } from '@/core/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { DirectionView } from './DirectionView';
import { SideBySide } from './SideBySide';
import type { NextStep } from './StatusView';

type Props = {
  title: string;
  help?: string;
  /** With none, the dialog only tells. */
  confirmLabel?: string;
  cancelLabel?: string;
  /** A third answer, above the other two. */
  alternative?: NextStep;
  onConfirm?(): void;
  onClose(): void;
};

/** Asks before something is lost. Mount it to show it; any answer calls `onClose`. */
export function Dialog({
  title,
  help,
  confirmLabel,
  cancelLabel,
  alternative,
  onConfirm,
  onClose,
}: Props) {
  const styles = useStyles();
  const { t } = useWording();
  const [answer, setAnswer] = useState<'confirm' | 'alternative' | 'cancel' | null>(null);
  const cancel = () => setAnswer('cancel');

  // Confirming can close the screen underneath, and UIKit dismisses one thing at a time.
  function actOnceGone() {
    onClose();
    if (answer === 'confirm') onConfirm?.();
    if (answer === 'alternative') alternative?.onPress();
  }

  return (
    <Modal
      transparent
      animationType="fade"
      visible={!answer}
      onRequestClose={cancel}
      onDismiss={actOnceGone}
    >
      <DirectionView style={styles.scrim}>
        <View aria-modal onAccessibilityEscape={cancel} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!help && <AppText quiet>{help}</AppText>}
            <View style={styles.answers}>
              {alternative && (
                <Button
                  variant="outline"
                  label={alternative.label}
                  onPress={() => setAnswer('alternative')}
                />
              )}
              <SideBySide>
                <Button
                  grows
                  variant="outline"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={cancel}
                />
                {!!confirmLabel && (
                  <Button grows label={confirmLabel} onPress={() => setAnswer('confirm')} />
                )}
              </SideBySide>
            </View>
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
  answers: { gap: space.sm, marginTop: space.md },
}));
