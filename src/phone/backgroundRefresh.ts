import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh } from '@/core/services/device';

const TASK = 'recheck-trip';

// The shortest interval allowed. iOS treats it as a wish.
const INTERVAL_MIN = 15;

export const backgroundRefresh: BackgroundRefresh = {
  define(task) {
    defineTask(TASK, async () => {
      await task();
      return BackgroundTaskResult.Success;
    });
  },

  setRegistered: (isRegistered) =>
    isRegistered
      ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN })
      : unregisterTaskAsync(TASK),
};
