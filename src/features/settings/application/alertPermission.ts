import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { Permission } from '@/core/services/device';

export function createAlertPermission({ notifier, system }: Services) {
  const { setState, ...store } = createStore<Permission>(() => 'undetermined');

  // A permission that cannot be read counts as not given, so the driver is warned.
  async function keep(answer: Promise<Permission>): Promise<void> {
    setState(await answer.catch((): Permission => 'undetermined'));
  }

  const read = () => keep(notifier.permission());
  const request = () => keep(notifier.requestPermission());

  /** iOS lists an app's notifications in Settings only after the app has asked once. */
  function manage(): Promise<void> {
    return store.getState() === 'undetermined' ? request() : system.openSettings();
  }

  return { ...store, read, request, manage };
}
