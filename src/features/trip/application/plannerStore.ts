import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';

import type { MapPlace } from '@/core/services/routeService';
import { storeContext, type Store } from '@/core/store';
import { timeOfDay, type TimeOfDay } from '@/core/time';
import { lastTripTo } from '@/features/places/domain/placeList';
import { withAddress, type Spot } from '@/features/places/domain/spot';
import type { Occurrence } from '@/features/upcoming/domain/upcomingTrip';

import { DRAFT_FORMAT } from '../data/draftFormat';
import { arrivalFor, newDraft, withDestination, type Days, type Draft } from '../domain/draft';
import { draftOfTrip } from '../domain/edit';
import type { Trip } from '../domain/trip';
import { draftOfOccurrence } from '../domain/upcomingDraft';
import type { Dependencies } from './dependencies';

/** Changes to the running trip, or to an upcoming one. */
type Editing = {
  draft: Draft;
  tripId?: string;
  occurrence?: Occurrence;
  /** A reminder starts from the phone's location, but saving it must keep this start point. */
  savedOrigin?: Spot;
};

/** What the driver has chosen for the trip being planned. */
export type PlannerStore = {
  draft: Draft | null;
  /** Shows in place of `draft`, which is left as it is. */
  editing: Editing | null;
  /** The planner shows in place of a running trip's countdown. */
  isPlanningAnother: boolean;
  /** A tap on a reminder opened the planner, and the driver has changed nothing since. */
  isFromReminder: boolean;
  /** This plan was begun after the last trip ended, so the planner need not offer its Undo. */
  hasSeenEnding: boolean;
  isWheelTurning: boolean;
  load(): Promise<void>;
  setDestination(destination: Spot): void;
  /** Null starts from the phone's location. */
  setOrigin(origin: Spot | null): void;
  setBuffer(minutes: number): void;
  setDays(days: Days): void;
  turnWheel(time: TimeOfDay): void;
  restWheel(): void;
  /** Stores a new estimate and the location that it starts from, for a relaunch with no network. */
  keepEstimate(latest: Pick<Draft, 'driverAt' | 'estimate'>): void;
  fillAddress(found: MapPlace): void;
  editTrip(trip: Trip): void;
  openUpcoming(occurrence: Occurrence): void;
  /** A null origin starts from the phone's location. */
  openReminder(occurrence: Occurrence, origin: Spot | null): void;
  /** Drops the plan or the edit that is showing. */
  discard(): void;
  planAnother(): void;
  showCountdown(): void;
};

export function shownDraft({ draft, editing }: PlannerStore): Draft | null {
  return editing?.draft ?? draft;
}

export function hidesCountdown({ editing, isPlanningAnother }: PlannerStore): boolean {
  return isPlanningAnother || !!editing?.tripId;
}

export function createPlannerStore({
  services,
  places,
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

    function update(changes: (draft: Draft) => Partial<Draft>): void {
      const draft = shownDraft(get());
      const next = draft && { ...draft, ...changes(draft) };
      if (!isEqual(next, draft)) replace(next);
    }

    /** A change by the driver, as opposed to one that the app has learned. */
    function choose(
      changes: (draft: Draft) => Partial<Draft>,
      byHand: Draft['setByHand'] = {},
    ): void {
      set({ isFromReminder: false });
      update((draft) => ({ ...changes(draft), setByHand: { ...draft.setByHand, ...byHand } }));
    }

    return {
      draft: null,
      editing: null,
      isPlanningAnother: false,
      isFromReminder: false,
      hasSeenEnding: false,
      isWheelTurning: false,

      async load() {
        const draft = await storage.getState().read(DRAFT_FORMAT);
        if (draft) set({ draft });
      },

      setDestination(destination) {
        if (!shownDraft(get())) {
          set({ hasSeenEnding: !get().isPlanningAnother });
          replace(newDraft(destination, clock.now()));
        }
        const lastTrip = lastTripTo(destination, places.getState().list);
        choose((draft) => withDestination(draft, destination, lastTrip, clock.now()));
      },

      turnWheel(time) {
        set({ isWheelTurning: true });
        choose((draft) => ({ arriveAt: arrivalFor(time, draft, clock.now()) }), { time: true });
      },

      setDays(days) {
        choose(({ arriveAt }) => ({
          ...days,
          arriveAt: arrivalFor(timeOfDay(arriveAt), days, clock.now()),
        }));
      },

      fillAddress(found) {
        update(({ destination, origin }) => ({
          destination: withAddress(destination, found),
          origin: origin && withAddress(origin, found),
        }));
      },

      editTrip(trip) {
        const draft = draftOfTrip(trip, settings.getState().wording.t('plan.plannedStart'));
        set({ editing: { draft, tripId: trip.id } });
      },

      openUpcoming(occurrence) {
        set({
          editing: { draft: draftOfOccurrence(occurrence, clock.now()), occurrence },
          isFromReminder: false,
          hasSeenEnding: !get().isPlanningAnother,
        });
      },

      openReminder(occurrence, origin) {
        const draft = { ...draftOfOccurrence(occurrence, clock.now()), origin, estimate: null };
        set({
          editing: { draft, occurrence, savedOrigin: occurrence.trip.origin },
          isFromReminder: true,
          isPlanningAnother: true,
        });
      },

      showCountdown() {
        if (get().editing?.tripId || get().isFromReminder) set({ editing: null });
        set({ isPlanningAnother: false, isFromReminder: false, hasSeenEnding: false });
      },

      restWheel: () => set({ isWheelTurning: false }),
      setOrigin: (origin) => choose(() => ({ origin }), { origin: true }),
      setBuffer: (bufferMin) => choose(() => ({ bufferMin }), { buffer: true }),
      keepEstimate: (latest) => update(() => latest),
      discard: () => replace(null),
      planAnother: () => set({ isPlanningAnother: true }),
    };
  });
}

export const [PlannerProvider, usePlanner, usePlannerStore] = storeContext<PlannerStore>('Planner');
