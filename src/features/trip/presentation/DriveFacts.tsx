import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { usePalette } from '@/core/theme';
import { wholeMinutes } from '@/core/time';
import { isStale, type DriveTime } from '@/features/traffic/domain/driveTime';
import { AppText } from '@/shared/components';

type Props = { drive: DriveTime; now: Date; align: 'left' | 'right'; isUpdating?: boolean };

/** How long the drive is, what kind of figure that is, and how old. */
export function DriveFacts({ drive, now, align, isUpdating }: Props) {
  const { t, time, duration, spokenDuration } = useWording();
  const colors = usePalette();
  const minutes = wholeMinutes(drive.travelSec);

  return (
    <View style={styles.facts}>
      <AppText
        bold
        align={align}
        aria-label={t('drive.length', { duration: spokenDuration(minutes) })}
      >
        {t('drive.length', { duration: duration(minutes) })}
      </AppText>
      <AppText variant="caption" quiet align={align}>
        {t(isUpdating ? 'plan.checking' : `drive.${drive.basis}`)}
      </AppText>
      <AppText variant="caption" quiet align={align}>
        {t('drive.lastChecked', { time: time(drive.checkedAt) })}
      </AppText>
      {isStale(drive.checkedAt, now) && (
        <AppText variant="caption" bold color={colors.caution} align={align}>
          {t('drive.stale')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { flexShrink: 1, gap: 1 } });
