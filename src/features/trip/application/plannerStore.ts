import isEqual from 'fast-deep-equal';
import { useDebouncedCallback } from 'use-debounce';
import { createStore } from 'zustand';

import type { MapPlace } from '@/core/services/routeService';
import { storeContext, type Store } from '@/core/store';
import { nextOccurrence, type TimeOfDay } from '@/core/time';
import { withAddress, type Spot } from '@/features/places/domain/spot';

import { DRAFT_FORMAT } from '../data/draftFormat';
import { newDraft, type Draft } from '../domain/draft';
import { draftOfTrip } from '../domain/edit';
import type { Trip } from '../domain/trip';
import type { Dependencies } from './dependencies';

const WHEEL_REST_MS = 250;

/** What the driver has chosen for the trip being planned. */
export type PlannerStore = {
  draft: Draft | null;
  /** Changes to a trip that exists. They show in place of `draft`, which is left as it is. */
  editing: { kind: 'trip'; id: string; draft: Draft } | null;
  /** The planner shows in place of a running trip's countdown. */
  isPlanningAnother: boolean;
  isWheelTurning: boolean;
  load(): Promise<void>;
  setDestination(destination: Spot): void;
  /** Null starts from the phone's location. */
  setOrigin(origin: Spot | null): void;
  setBuffer(minutes: number): void;
  turnWheel(time: TimeOfDay): void;
  restWheel(): void;
  /** Stores a new estimate and the location that it starts from, for a relaunch with no network. */
  keepEstimate(latest: Pick<Draft, 'driverAt' | 'estimate'>): void;
  fillAddress(found: MapPlace): void;
  editTrip(trip: Trip): void;
  /** Drops the plan or the edit that is showing. */
  discard(): void;
  planAnother(): void;
  showCountdown(): void;
};

export function shownDraft({ draft, editing }: PlannerStore): Draft | null {
  return editing?.draft ?? draft;
}

export function hidesCountdown({ editing, isPlanningAnother }: PlannerStore): boolean {
  return isPlanningAnother || editing !== null;
}

export function createPlannerStore({
  services,
  settings,
  storage,
}: Dependencies): Store<PlannerStore> {
  const { clock } = services;

  return createStore<PlannerStore>((set, get) => {
    function replace(draft: Draft | null): void {
      const { editing } = get();
      if (editing) return set({ editing: draft && { ...editing, draft } });
      set({ draft });
      void storage.getState().write(DRAFT_FORMAT, draft);
    }

    function edit(changes: Partial<Draft>): void {
      const draft = shownDraft(get());
      if (draft) replace({ ...draft, ...changes });
    }

    return {
      draft: null,
      editing: null,
      isPlanningAnother: false,
      isWheelTurning: false,

      async load() {
        const draft = await storage.getState().read(DRAFT_FORMAT);
        if (draft) set({ draft });
      },

      setDestination(destination) {
        replace({ ...(shownDraft(get()) ?? newDraft(destination, clock.now())), destination });
      },

      turnWheel(time) {
        set({ isWheelTurning: true });
        edit({ arriveAt: nextOccurrence(time, clock.now()) });
      },

      keepEstimate(latest) {
        const draft = shownDraft(get());
        if (!isEqual({ ...draft, ...latest }, draft)) edit(latest);
      },

      fillAddress(found) {
        const draft = shownDraft(get());
        if (draft)
          edit({
            destination: withAddress(draft.destination, found),
            origin: draft.origin && withAddress(draft.origin, found),
          });
      },

      editTrip(trip) {
        const draft = draftOfTrip(trip, settings.getState().wording.t('plan.plannedStart'));
        set({ editing: { kind: 'trip', id: trip.id, draft } });
      },

      restWheel: () => set({ isWheelTurning: false }),
      setOrigin: (origin) => edit({ origin }),
      setBuffer: (bufferMin) => edit({ bufferMin }),
      discard: () => replace(null),
      planAnother: () => set({ isPlanningAnother: true }),
      showCountdown: () => set({ isPlanningAnother: false, editing: null }),
    };
  });
}

export const [PlannerProvider, usePlanner, usePlannerStore] = storeContext<PlannerStore>('Planner');

/** Returns the wheel's handler. Nothing is fetched until the wheel has rested. */
export function useTurnWheel(): (time: TimeOfDay) => void {
  const { turnWheel, restWheel } = usePlannerStore().getState();
  const restSoon = useDebouncedCallback(restWheel, WHEEL_REST_MS, { flushOnExit: true });
  return (time) => {
    turnWheel(time);
    restSoon();
  };
}
