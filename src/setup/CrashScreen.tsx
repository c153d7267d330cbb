import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { stylesHook } from '@/core/theme';
import { usePlannerStore } from '@/features/trip/application/plannerStore';
import { StatusView } from '@/shared/components';

/** The trip lives outside the screens, so it keeps running behind this one. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { t } = useWording();
  const { log } = useServices();
  const planner = usePlannerStore();

  useEffect(() => log.error('draw a screen', error), [error, log]);

  // The draft goes, in case it is what failed: it is stored, so it would fail at every launch.
  function goBack() {
    planner.getState().discard();
    planner.getState().showCountdown();
    void retry();
  }

  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusView
        icon="construct-outline"
        title={t('crash.title')}
        help={t('crash.help')}
        nextStep={{ label: t('crash.back'), onPress: goBack }}
      />
    </ScrollView>
  );
}

const useStyles = stylesHook((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
