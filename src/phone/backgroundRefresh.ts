import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh } from '@/core/services/device';

import type { AppleServices } from './appleServices';

const TASK = 'recheck-trip';

// The shortest interval allowed. iOS treats it as a wish.
const INTERVAL_MIN = 15;

export function createBackgroundRefresh(apple: AppleServices): BackgroundRefresh {
  let isWaking = false;

  return {
    define(task) {
      defineTask(TASK, async () => {
        isWaking = true;
        await task();
        isWaking = false;
        return BackgroundTaskResult.Success;
      });
    },

    async setRegistered(isRegistered) {
      if (isRegistered) await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN });
      // A task unregistered during its own wake never completes, so the next opening does it.
      else if (!isWaking) await unregisterTaskAsync(TASK);
    },

    requestRefresh: (from) => apple.requestRefresh(from && from.getTime()),
  };
}
