import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services';
import { useIsVisible } from './useIsVisible';

/** The time, to the last whole step after `fromMs`. It ticks only while its screen can be seen. */
export function useTickingClock(stepMs: number, fromMs = 0): Date {
  const { clock } = useServices();
  const isVisible = useIsVisible();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        timer = setTimeout(tick, stepMs - ((clock.now().getTime() - fromMs) % stepMs));
        onTick();
      }
      if (isVisible) tick();
      return () => clearTimeout(timer);
    },
    [clock, fromMs, isVisible, stepMs],
  );

  const steps = useSyncExternalStore(subscribe, () =>
    Math.floor((clock.now().getTime() - fromMs) / stepMs),
  );
  return new Date(fromMs + steps * stepMs);
}
