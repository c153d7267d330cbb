import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services';
import { useIsVisible } from './useIsVisible';

/** The time, to the last whole step. It ticks only while its screen can be seen. */
export function useTickingClock(stepMs: number): Date {
  const { clock } = useServices();
  const isVisible = useIsVisible();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        timer = setTimeout(tick, stepMs - (clock.now().getTime() % stepMs));
        onTick();
      }
      if (isVisible) tick();
      return () => clearTimeout(timer);
    },
    [clock, isVisible, stepMs],
  );

  const steps = useSyncExternalStore(subscribe, () => Math.floor(clock.now().getTime() / stepMs));
  return new Date(steps * stepMs);
}
