import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { stylesHook } from '@/core/theme';
import { useTrips } from '@/features/trip/application/hooks';
import { StatusView } from '@/shared/components';

/** The trip lives outside the screens, so it keeps running behind this one. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { t } = useWording();
  const { planner, isPlanningAnother } = useTrips();

  // The draft goes, in case it is what failed: it is stored, so it would fail at every launch.
  function goBack() {
    planner.discard();
    isPlanningAnother.setState(false);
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
