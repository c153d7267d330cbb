import { View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, usePalette } from '@/core/theme';
import { usePreferences, useSettings } from '@/features/settings/application/settingsStore';
import { AppText, Banner, Icon, SwitchRow } from '@/shared/components';

import { useTrip } from '../../application/tripStore';
import type { Trip } from '../../domain/trip';

/** Offers "Keep checking while locked" until it is on, and then says whether it is working. */
export function LockedChecks({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useWording();
  const { checksWhileLocked } = usePreferences();
  const setChecksWhileLocked = useSettings((settings) => settings.setChecksWhileLocked);
  const openPhoneSettings = useSettings((settings) => settings.openPhoneSettings);
  const wasRefused = useTrip((trips) => trips.lastSync.backgroundLocation === 'failed');
  const hasStopped = useTrip((trips) => trips.haveLockedChecksStopped);
  const setStopped = useTrip((trips) => trips.setLockedChecksStopped);

  if (!checksWhileLocked) {
    return (
      <SwitchRow
        icon="lock-closed"
        label={t('locked.title')}
        help={t('locked.help')}
        isOn={false}
        onChange={setChecksWhileLocked}
        style={styles.offer}
      />
    );
  }
  if (wasRefused || hasStopped) {
    const notice = wasRefused ? 'lockedChecksFailed' : 'lockedChecksStopped';
    const nextStep = wasRefused
      ? { label: t('common.openSettings'), onPress: openPhoneSettings }
      : { label: t('common.close'), onPress: () => setStopped(false) };
    return (
      <Banner
        tone="caution"
        title={t(`notice.${notice}.title`)}
        help={t(`notice.${notice}.help`)}
        nextStep={nextStep}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="lock-closed" size={14} color={colors.secondary} />
      <AppText variant="caption" quiet style={styles.statusText}>
        {t(trip.staysAwake ? 'locked.on' : 'locked.tooEarly')}
      </AppText>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  offer: {
    paddingHorizontal: space.md,
    borderRadius: corner.banner,
    backgroundColor: colors.actionTint,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  statusText: { flex: 1 },
}));
