import { createStore } from 'zustand';

import { keepRunning, repeatEvery, type Stop } from '@/core/keepRunning';
import { SECOND_MS } from '@/core/time';
import { routeKeyOf } from '@/features/traffic/domain/route';

import { routeToCheck } from '../../domain/plan';
import type { Dependencies } from '../dependencies';
import { createDraftEditor } from './draftEditor';
import { createEstimateWatcher } from './estimateWatcher';

const LOCATE_EVERY_MS = 30 * SECOND_MS;

/** While the planner can be seen, follows the driver and fetches the draft's drive time and bar. */
export function createPlanner(dependencies: Dependencies) {
  const { services, places, traffic } = dependencies;
  const { lifecycle, locator, system } = services;
  const { whereabouts } = places;
  const editor = createDraftEditor(dependencies);
  const estimate = createEstimateWatcher(dependencies, editor);
  const bar = traffic.newBarWatcher();
  const isOnScreen = createStore(() => false);
  let hasAskedForLocation = false;

  const isVisible = () => isOnScreen.getState() && lifecycle.isForeground();

  function wanted() {
    const draft = editor.draft.get();
    const route = draft && isVisible() && routeToCheck(draft, whereabouts.getState().status);
    return route ? { route, arriveAt: draft.arriveAt } : null;
  }

  function locateRepeatedly(): Stop {
    void (hasAskedForLocation ? whereabouts.refresh() : whereabouts.askAndRefresh());
    hasAskedForLocation = true;
    return repeatEvery(LOCATE_EVERY_MS, whereabouts.refresh);
  }

  function run(): void {
    editor.followSurroundings();
    const sources = [editor.draft, editor.isWheelTurning, whereabouts, isOnScreen, lifecycle];

    keepRunning(sources, () => (isVisible() ? { key: 'locating', start: locateRepeatedly } : null));

    keepRunning(sources, () => {
      const plan = wanted();
      if (!plan || editor.isWheelTurning.getState()) return null;
      const key = `${routeKeyOf(plan.route)} by ${plan.arriveAt.toISOString()}`;
      return { key, start: () => estimate.watch(plan.route, plan.arriveAt) };
    });

    keepRunning(sources, () => {
      const plan = wanted();
      return (
        plan && { key: routeKeyOf(plan.route), start: () => bar.watch(plan.route, plan.arriveAt) }
      );
    });
  }

  function show(): Stop {
    editor.refresh();
    isOnScreen.setState(true);
    return () => isOnScreen.setState(false);
  }

  async function startFromCurrentLocation(): Promise<void> {
    editor.edit({ origin: null });
    // Once refused, iOS shows no prompt: only Settings can turn location back on.
    if ((await locator.permission()) === 'denied') await system.openSettings();
    else await whereabouts.askAndRefresh();
  }

  const { draft, edit, setDestination, turnWheel, discard } = editor;
  return {
    draft,
    failure: estimate.failure,
    bar,
    run,
    show,
    edit,
    setDestination,
    turnWheel,
    discard,
    startFromCurrentLocation,
    retry: estimate.retry,
  };
}
