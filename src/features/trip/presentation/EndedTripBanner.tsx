import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';
import { MINUTE_MS } from '@/core/time';
import { useAnnouncement } from '@/core/useAnnouncement';
import { useTickingClock } from '@/core/useTickingClock';
import { AppText, Tappable } from '@/shared/components';

import { usePlanner } from '../application/plannerStore';
import { useTrip } from '../application/tripStore';
import { destinationLabel } from '../application/tripText';
import { hasEndedLately, restored } from '../domain/undo';

export function EndedTripBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const colors = usePalette();
  const wording = useWording();
  const { t } = wording;
  const now = useTickingClock(MINUTE_MS);
  const trip = useTrip((trips) =>
    trips.trip && hasEndedLately(trips.trip, now) ? trips.trip : null,
  );
  const undoEnd = useTrip((trips) => trips.undoEnd);
  const showCountdown = usePlanner((planner) => planner.showCountdown);

  const key = trip?.state === 'cancelled' ? 'trip.cancelled' : 'trip.ended';
  const message = trip && t(key, { place: destinationLabel(trip, wording) });
  useAnnouncement(message);
  if (!trip) return null;

  function undo() {
    showCountdown();
    void undoEnd();
  }

  return (
    <View style={[styles.banner, style]}>
      <AppText
        variant="small"
        color={colors.action}
        maxFontSizeMultiplier={2}
        style={styles.message}
      >
        {message}
      </AppText>
      {restored(trip, now) && (
        <Tappable aria-label={t('common.undo')} onPress={undo} style={styles.undo}>
          <AppText bold color={colors.action} maxFontSizeMultiplier={2}>
            {t('common.undo')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.banner,
    backgroundColor: colors.actionTint,
  },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  undo: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.md },
}));
