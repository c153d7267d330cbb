import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { twoDigits, useWording } from '@/core/i18n/wording';
import { brand, useIsScreenShort } from '@/core/theme';
import { SECOND_MS, wholeMinutes } from '@/core/time';
import { useTickingClock } from '@/core/useTickingClock';
import { AppText } from '@/shared/components';

type Column = { unit: 'hours' | 'minutes' | 'seconds'; digits: string };

function columnsFor(secondsLeft: number): Column[] {
  const hours = Math.floor(secondsLeft / 3600);
  const columns: Column[] = [
    { unit: 'minutes', digits: twoDigits(Math.floor(secondsLeft / 60) % 60) },
    { unit: 'seconds', digits: twoDigits(secondsLeft % 60) },
  ];
  return hours > 0 ? [{ unit: 'hours', digits: String(hours) }, ...columns] : columns;
}

/** The only view that redraws every second. VoiceOver gets whole minutes, so it does not chatter. */
export function CountdownDigits({ departAt }: { departAt: Date }) {
  const { t, spokenDuration } = useWording();
  const isShort = useIsScreenShort();
  const now = useTickingClock(SECOND_MS);
  const secondsLeft = Math.max(0, (departAt.getTime() - now.getTime()) / SECOND_MS);
  const columns = columnsFor(secondsLeft);

  const figure = (text: string) => (
    <AppText
      variant="figure"
      color={brand.text}
      allowFontScaling={false}
      style={[columns.length > 2 ? styles.withHours : styles.digits, isShort && styles.short]}
    >
      {text}
    </AppText>
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={t('trip.leaveInDuration', {
        duration: spokenDuration(wholeMinutes(secondsLeft)),
      })}
    >
      <AppText align="center" color={brand.secondary}>
        {t('trip.leaveIn')}
      </AppText>
      {/* A time reads left to right in every language. */}
      <View style={[styles.row, { direction: 'ltr' }]}>
        {columns.map(({ unit, digits }, index) => (
          <Fragment key={unit}>
            {index > 0 && figure(':')}
            <View style={styles.column}>
              {figure(digits)}
              <AppText
                variant="caption"
                color={brand.secondary}
                maxFontSizeMultiplier={1.5}
                style={styles.unit}
              >
                {t(`time.unit.${unit}`)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  column: { alignItems: 'center' },
  digits: { fontSize: 92 },
  withHours: { fontSize: 70 },
  short: { fontSize: 60 },
  unit: { marginTop: -8 },
});
