import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spanAround, type Point } from '@/core/geo';
import { useServices } from '@/core/services';
import { corner, space, TOUCH_SIZE, usePalette } from '@/core/theme';
import type { Bar } from '@/features/traffic/domain/bar';
import { MapOverlay } from '@/shared/components';

import { usePlanner } from '../../application/plannerStore';

const AROUND_DESTINATION_M = 300;

// The form, the results and the tab bar, with room for a message.
const HEIGHT_BELOW_MAP = 650;

type Props = { origin: Point | null; destination: Point; bar: Bar };

/** Its height depends on the screen alone, and is at least what its Back button needs. */
export function PlanMap({ origin, destination, bar: { segments, statuses } }: Props) {
  const colors = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - bottom - HEIGHT_BELOW_MAP;
  const { MapView } = useServices();
  const discard = usePlanner((planner) => planner.discard);

  const frame = useMemo(
    () => [
      origin ?? destination,
      ...segments.map((segment) => segment.destination),
      ...spanAround(destination, AROUND_DESTINATION_M),
    ],
    [origin, destination, segments],
  );
  const lines = segments.map(({ points }, index) => {
    const status = statuses[index] ?? 'loading';
    return { points, color: status === 'loading' ? colors.action : colors.traffic[status] };
  });

  return (
    <View style={{ height, minHeight: top + TOUCH_SIZE + space.lg + corner.sheet }}>
      <MapView
        // A new destination gets a new map, which fits its route even if the last one was dragged.
        key={`${destination.lat},${destination.lon}`}
        frame={frame}
        start={origin}
        destination={destination}
        lines={lines}
      />
      <MapOverlay onBack={discard} />
    </View>
  );
}
