import { StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useIsTextLarge, usePalette } from '@/core/theme';
import { wholeMinutes } from '@/core/time';
import { useIsStale } from '@/features/traffic/application/useIsStale';
import { AppText } from '@/shared/components';

import type { ReadyPlan } from '../../domain/plan';

type Props = { plan: ReadyPlan; hasFailed: boolean; now: Date };

/** How long the drive is, what kind of figure that is, and how old. It is always three lines. */
export function DriveFacts({ plan: { drive, isConfirmed, origin }, hasFailed, now }: Props) {
  const { t, time, duration, spokenDuration } = useWording();
  const colors = usePalette();
  const align = useIsTextLarge() ? 'left' : 'right';
  const isStuck = !isConfirmed && (hasFailed || origin === 'needed');
  const isFlagged = useIsStale(drive.checkedAt) || isStuck;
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
      {isFlagged ? (
        <AppText variant="caption" bold color={colors.caution} align={align}>
          {t('drive.stale')}
        </AppText>
      ) : (
        <AppText variant="caption" quiet align={align}>
          {t(isConfirmed ? `drive.${drive.basis}` : 'plan.checking')}
        </AppText>
      )}
      <AppText variant="caption" quiet align={align}>
        {t('drive.lastChecked', { time: time(drive.checkedAt, now) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ facts: { flexShrink: 1, gap: 1 } });
