import { ScrollView, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';
import { useIsVisible } from '@/core/useIsVisible';
import { useLocation } from '@/features/places/application/location';
import { openPicker, openPinMap } from '@/features/places/application/placeRoutes';
import { usePlaceList } from '@/features/places/application/placesStore';
import { useOpeningFrame } from '@/features/places/application/useOpeningFrame';
import { recentSpots } from '@/features/places/domain/placeList';
import { PlaceCircles } from '@/features/places/presentation/PlaceCircles';
import { SpotRow } from '@/features/places/presentation/SpotRow';
import { UpcomingList } from '@/features/upcoming/presentation/UpcomingList';
import {
  AppText,
  Icon,
  IconButton,
  MapOverlay,
  SectionTitle,
  Sheet,
  Tappable,
  Wordmark,
} from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';
import { useTrip } from '../../application/tripStore';
import { EndedTripBanner } from '../EndedTripBanner';

const RECENTS_SHOWN = 5;

export function WhereToScreen() {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useWording();
  const { MapView } = useServices();
  const setDestination = usePlanner((planner) => planner.setDestination);
  const openUpcoming = usePlanner((planner) => planner.openUpcoming);
  const driver = useLocation({ isVisible: useIsVisible(), asks: false }).point;
  const isNewDriver = useTrip((trips) => trips.trip === null);
  const frame = useOpeningFrame(driver);
  const recents = recentSpots(usePlaceList()).slice(0, RECENTS_SHOWN);

  return (
    <View style={styles.screen}>
      <MapView frame={frame} start={driver} />
      <MapOverlay>
        <Wordmark />
      </MapOverlay>
      <Sheet style={styles.sheet}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <EndedTripBanner style={styles.inset} />
          <View style={[styles.inset, styles.title]}>
            <AppText role="heading" variant="heading">
              {t('plan.whereTo')}
            </AppText>
            {isNewDriver && (
              <AppText variant="small" quiet>
                {t('plan.intro')}
              </AppText>
            )}
          </View>
          <View style={[styles.inset, styles.searchRow]}>
            <Tappable
              aria-label={t('picker.search')}
              onPress={() => openPicker({ target: 'destination' })}
              style={styles.search}
            >
              <Icon name="search" color={colors.secondary} />
              <AppText quiet style={styles.searchLabel}>
                {t('picker.search')}
              </AppText>
            </Tappable>
            <IconButton
              icon="map"
              variant="cream"
              label={t('picker.dropPin')}
              onPress={() => openPinMap({ target: 'destination' })}
            />
          </View>
          <PlaceCircles onPick={setDestination} />
          <View style={styles.inset}>
            <UpcomingList onOpen={openUpcoming} />
            {recents.length > 0 && <SectionTitle quiet>{t('picker.recent')}</SectionTitle>}
            {recents.map((spot) => (
              <SpotRow
                key={spot.id}
                spot={spot}
                showsLastTrip
                onPress={() => setDestination(spot)}
              />
            ))}
          </View>
        </ScrollView>
      </Sheet>
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  sheet: { maxHeight: '66%' },
  content: { gap: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  inset: { marginHorizontal: space.lg },
  title: { gap: space.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    backgroundColor: colors.fill,
  },
  searchLabel: { flexShrink: 1 },
}));
