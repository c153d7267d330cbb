import { useStore, type StoreApi } from 'zustand';

import { requiredContext } from './requiredContext';

/** A zustand store without `setState`, so that only its own actions can change it. */
export type Store<State> = Omit<StoreApi<State>, 'setState'>;

/** A store's provider, a hook that selects from its state, and a hook for the store itself. */
export function storeContext<State>(name: string) {
  const [Provider, useProvidedStore] = requiredContext<Store<State>>(name);

  function useSelector<Selected>(select: (state: State) => Selected): Selected {
    return useStore(useProvidedStore(), select);
  }

  return [Provider, useSelector, useProvidedStore] as const;
}
