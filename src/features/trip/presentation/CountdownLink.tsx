import { useFocusEffect } from 'expo-router';

import { useShowCountdown } from '../application/useShowCountdown';

/** Where a tap on the Live Activity lands, on its way to the Trip tab. */
export function CountdownLink() {
  useFocusEffect(useShowCountdown());
  return null;
}
