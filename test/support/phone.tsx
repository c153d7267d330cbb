import { View } from 'react-native';

import { createApp } from '@/setup/createApp';
import { createStandInPhone } from '@dev/standIns/phone';

/** The stand-in phone, with storage and a way to launch and kill the app. */
export function newPhone(conditions = {}, stored = {}) {
  const phone = createStandInPhone(conditions);
  const disk = new Map(
    Object.entries(stored).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
  );
  const { lifecycle, notifier } = phone.services;

  const subscriptions = [];
  const untilKilled = (subscribe) => (listener) => {
    const stop = subscribe(listener);
    subscriptions.push(stop);
    return stop;
  };

  const services = {
    ...phone.services,
    lifecycle: { ...lifecycle, subscribe: untilKilled(lifecycle.subscribe) },
    notifier: { ...notifier, onTap: untilKilled(notifier.onTap) },
    storage: {
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
    },
    MapView: (props) => <View testID="map" {...props} />,
    TimeWheel: (props) => <View testID="wheel" {...props} />,
  };

  let isRunning = false;

  /** Lets a locked phone hold back the timers that are set from now on. */
  const takeTimers = () => void subscriptions.unshift(phone.takeTimers());

  function launch() {
    isRunning = true;
    takeTimers();
    return createApp(services);
  }

  /** iOS grants the refresh if the app has asked for one by now, launching it if need be. */
  function grantRefresh() {
    const { refreshFrom, run } = phone.backgroundTask;
    if (!refreshFrom || refreshFrom > new Date()) return;
    if (!isRunning) launch();
    void run();
  }

  function kill() {
    isRunning = false;
    phone.locationUpdates.interrupt();
    subscriptions.splice(0).forEach((stop) => stop());
    // Clearing the timers also resets the clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  }

  const requestsOf = (...kinds) => phone.map.requests.filter(({ kind }) => kinds.includes(kind));
  const departures = (alerts) =>
    alerts.filter(({ id }) => id === 'departure').map((alert) => alert.at);

  return {
    ...phone,
    services,
    disk,
    kill,
    launch,
    takeTimers,
    grantRefresh,
    requestsOf,
    stored: (key) => JSON.parse(disk.get(key)).data,
    /** When the driver will be, and has been, told to leave. */
    pendingDepartures: () => departures(phone.alerts.pending()),
    deliveredDepartures: () => departures(phone.alerts.delivered()),
  };
}

export const never = () => new Promise(() => {});
