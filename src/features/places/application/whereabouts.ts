import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import type { Services } from '@/core/services';
import type { Permission } from '@/core/services/device';
import { SECOND_MS } from '@/core/time';

import type { Fix } from '../domain/fix';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Where the driver is, as far as the app has learned since it was last opened. */
export function createWhereabouts({ lifecycle, locator }: Services) {
  const { setState, ...store } = createStore<Fix>(() => ({ status: 'locating', point: null }));

  async function locate(permission: Promise<Permission>): Promise<void> {
    try {
      if ((await permission) !== 'granted') {
        setState({ status: 'notAllowed', point: null });
        return;
      }
      const point = await pTimeout(locator.position(), { milliseconds: FIX_TIMEOUT_MS });
      setState({ status: 'found', point });
    } catch {
      // One missed fix, say in a lift, does not undo the one before it.
      if (store.getState().status !== 'found') setState({ status: 'unavailable', point: null });
    }
  }

  // The driver may be anywhere by the time that the app is opened again. This listener is the
  // first, so no other sees the old fix as current.
  lifecycle.subscribe(() => {
    if (store.getState().status === 'found') setState({ status: 'locating' });
  });

  return {
    ...store,
    refresh: () => locate(locator.permission()),
    askAndRefresh: () => locate(locator.requestPermission()),
  };
}
