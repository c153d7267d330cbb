import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from './services';

/** Whether the driver can see this screen: it is on top, and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
