import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { space, stylesHook, TOUCH_SIZE } from '@/core/theme';

import { AppText } from './AppText';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  /** A pushed page gets Back, and a sheet gets Close. */
  kind: 'tab' | 'pushed' | 'sheet';
  action?: ReactNode;
  children: ReactNode;
};

export function Page({ title, kind, action, children }: Props) {
  const styles = useStyles();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = {
    paddingTop: Math.max(top, space.sm),
    paddingBottom: kind === 'pushed' ? bottom : 0,
  };

  return (
    <DirectionView style={[styles.page, clearance]}>
      <View style={styles.header}>
        {kind === 'pushed' && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={router.back} />
        )}
        <AppText
          role="heading"
          variant={kind === 'tab' ? 'title' : 'heading'}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
        {kind === 'sheet' && (
          <IconButton icon="close" label={t('common.close')} onPress={router.back} />
        )}
      </View>
      {children}
    </DirectionView>
  );
}

const useStyles = stylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
  },
  title: { flex: 1 },
}));
