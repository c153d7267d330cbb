import { createStore } from 'zustand';

import { requiredContext } from '@/core/requiredContext';
import type { SavedValue, StorageProblem } from '@/core/storage/savedValue';

type Watched = Pick<SavedValue<unknown>, 'getState' | 'subscribe' | 'retry'>;

/** One problem for all that the app stores, since a full disk fails every value alike. */
export function createStorageHealth(values: Watched[]) {
  const { setState, ...store } = createStore<StorageProblem | null>(() => null);
  const firstProblem = () => values.map((saved) => saved.getState().problem).find(Boolean) ?? null;

  values.forEach((saved) => saved.subscribe(() => setState(firstProblem())));

  return { ...store, retry: () => values.forEach((saved) => void saved.retry()) };
}

export const [StorageHealthProvider, useStorageHealth] =
  requiredContext<ReturnType<typeof createStorageHealth>>('StorageHealth');
