import { createStore } from 'zustand';

import type { BackgroundLocation, BackgroundRefresh } from '@/core/services/device';
import { SECOND_MS } from '@/core/time';

import type { Conditions } from './conditions';
import { createSuspension } from './suspension';

const WAKE_MS = 30 * SECOND_MS;
const FIX_EVERY_MS = 10 * SECOND_MS;

type LocationListener = Parameters<BackgroundLocation['define']>[0];

/** Decides when the app runs: in the foreground, during a wake, or on background location. */
export function createAppProcess(conditions: Conditions) {
  const isForeground = createStore(() => true);
  let wakes = 0;
  let task = async () => {};
  let locationListener: LocationListener | undefined;
  let fixTimer: ReturnType<typeof setInterval> | undefined;

  // A registration outlives the app, but its updates do not.
  const locationUpdates = { isRegistered: false, isRunning: false, interrupt };
  const backgroundTask = { isRegistered: false, refreshFrom: null as Date | null, run };
  const { takeTimers, fireHeldTimers } = createSuspension(
    () => !isForeground.getState() && wakes === 0 && !locationUpdates.isRunning,
  );

  /** Grants a wake, which ends with its task or after 30 s. */
  async function run(): Promise<void> {
    wakes++;
    backgroundTask.refreshFrom = null;
    fireHeldTimers();
    await Promise.race([task(), new Promise((resolve) => setTimeout(resolve, WAKE_MS))]);
    wakes--;
  }

  /** Ends the updates. With no cause the app is not told, as when iOS suspends or evicts it. */
  function interrupt(cause?: unknown): void {
    clearInterval(fixTimer);
    locationUpdates.isRunning = false;
    if (cause) locationListener?.onStop(cause);
  }

  const background: BackgroundRefresh = {
    define: (defined) => void (task = defined),
    setRegistered: async (isRegistered) => void (backgroundTask.isRegistered = isRegistered),
    requestRefresh: async (from) => void (backgroundTask.refreshFrom = from),
  };

  const backgroundLocation: BackgroundLocation = {
    define: (listener) => void (locationListener = listener),

    async start() {
      if (conditions.location !== 'granted' || !isForeground.getState())
        throw new Error('Location updates were refused');
      if (locationUpdates.isRunning) return;
      Object.assign(locationUpdates, { isRegistered: true, isRunning: true });
      const sendFix = () => conditions.position && locationListener?.onFix(conditions.position);
      fixTimer = setInterval(sendFix, FIX_EVERY_MS);
    },

    async stop() {
      locationUpdates.isRegistered = false;
      interrupt();
    },
  };

  return {
    services: {
      lifecycle: { isForeground: isForeground.getState, subscribe: isForeground.subscribe },
      background,
      backgroundLocation,
    },
    backgroundTask,
    locationUpdates,
    takeTimers,
    lock: () => isForeground.setState(false),
    unlock() {
      isForeground.setState(true);
      fireHeldTimers();
    },
  };
}
