/**
 * Holds back the timers of a suspended app, and fires them when it next runs.
 * The map service answers on a timer, so its answers are held too.
 */
export function createSuspension(isSuspended: () => boolean) {
  const held = new Map<unknown, () => void>();

  const holding = <SetTimer extends (...args: never[]) => unknown>(setTimer: SetTimer) =>
    new Proxy(setTimer, {
      apply(target, _self, [callback, delayMs, ...args]) {
        const fire = () => callback(...args);
        const fireOrHold = () => (isSuspended() ? held.set(id, fire) : fire());
        const id: unknown = Reflect.apply(target, globalThis, [fireOrHold, delayMs]);
        return id;
      },
    });

  const forgetting = <ClearTimer extends (...args: never[]) => void>(clearTimer: ClearTimer) =>
    new Proxy(clearTimer, {
      apply(target, _self, [id]) {
        held.delete(id);
        Reflect.apply(target, globalThis, [id]);
      },
    });

  /** Takes over the global timers, and returns the function that gives them back. */
  function takeTimers(): () => void {
    const own = { setTimeout, setInterval, clearTimeout, clearInterval };
    const taken = {
      setTimeout: holding(setTimeout),
      setInterval: holding(setInterval),
      clearTimeout: forgetting(clearTimeout),
      clearInterval: forgetting(clearInterval),
    };
    Object.assign(globalThis, taken);
    return () => {
      held.clear();
      if (setTimeout === taken.setTimeout) Object.assign(globalThis, own);
    };
  }

  function fireHeldTimers(): void {
    for (const [id, fire] of held) {
      held.delete(id);
      fire();
    }
  }

  return { takeTimers, fireHeldTimers };
}
