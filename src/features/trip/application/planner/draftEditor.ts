import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { nextOccurrence, type TimeOfDay } from '@/core/time';
import type { Spot } from '@/features/places/domain/spot';
import { wheelStepMin } from '@/features/settings/domain/preferences';

import { createSavedDraft } from '../../data/savedDraft';
import { newDraft, refreshDraft, type Draft } from '../../domain/draft';
import type { Dependencies } from '../dependencies';

const WHEEL_REST_MS = 250;

/** The trip being planned, and the edits that a driver can make to it. */
export function createDraftEditor({ services, settings, places }: Dependencies) {
  const { clock, lifecycle, storage } = services;
  const draft = createSavedDraft(storage);
  const isWheelTurning = createStore(() => false);
  let wheelTimer: ReturnType<typeof setTimeout> | undefined;

  function keep(edited: Draft): void {
    const next = refreshDraft(edited, {
      places: places.list.get(),
      fix: places.whereabouts.getState(),
      wheelStepMin: wheelStepMin(settings.preferences.get()),
      now: clock.now(),
    });
    if (!shallow(next, draft.get())) void draft.save(next);
  }

  function edit(changes: Partial<Draft>): void {
    const current = draft.get();
    if (current) keep({ ...current, ...changes });
  }

  function setDestination(destination: Spot): void {
    const current = draft.get();
    keep(current ? { ...current, destination } : newDraft(destination, clock.now()));
  }

  function turnWheel(time: TimeOfDay): void {
    isWheelTurning.setState(true);
    clearTimeout(wheelTimer);
    wheelTimer = setTimeout(() => isWheelTurning.setState(false), WHEEL_REST_MS);
    edit({ arriveAt: nextOccurrence(time, clock.now()) });
  }

  const refresh = () => edit({});
  const discard = () => void draft.save(null);

  /** Call once everything is loaded, or a Home not yet read would look deleted. */
  function followSurroundings(): void {
    for (const source of [places.list, places.whereabouts, settings.preferences, lifecycle]) {
      source.subscribe(refresh);
    }
    refresh();
  }

  return {
    draft,
    isWheelTurning,
    edit,
    setDestination,
    turnWheel,
    discard,
    refresh,
    followSurroundings,
  };
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;
