import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useWording } from '@/core/i18n/wording';
import { STORE_URL } from '@/core/identity';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';
import { SECOND_MS } from '@/core/time';
import { AppText, Icon, Tappable } from '@/shared/components';

const LABEL_SHOWN_MS = 2 * SECOND_MS;
const LABEL_MAX_WIDTH = 180;
const EXPANSION = { duration: 250, reduceMotion: ReduceMotion.System };

/** Says what it does for two seconds, and then does it. */
export function ShareButton() {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useWording();
  const { lifecycle, log, system } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    if (!isExpanded) return;
    const timer = setTimeout(() => {
      setIsExpanded(false);
      system.share(STORE_URL).catch((cause) => log.error('share', cause));
    }, LABEL_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isExpanded, log, system]);

  // Leaving the screen or the app calls the share off.
  useFocusEffect(useCallback(() => () => setIsExpanded(false), []));
  useEffect(() => lifecycle.subscribe(() => setIsExpanded(false)), [lifecycle]);

  const expansion = useAnimatedStyle(() => ({
    maxWidth: withTiming(isExpanded ? LABEL_MAX_WIDTH : 0, EXPANSION),
  }));

  return (
    <Tappable
      aria-label={t('settings.share')}
      aria-busy={isExpanded}
      onPress={() => setIsExpanded(true)}
      style={styles.button}
    >
      <Icon name="share-outline" size={24} />
      <Animated.View style={[styles.window, expansion]}>
        {isExpanded && (
          <AppText
            variant="small"
            bold
            color={colors.action}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t('settings.share')}
          </AppText>
        )}
      </Animated.View>
    </Tappable>
  );
}

const useStyles = stylesHook((colors) => ({
  button: {
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    backgroundColor: colors.actionTint,
  },
  window: { overflow: 'hidden' },
  label: { paddingHorizontal: space.xs },
}));
