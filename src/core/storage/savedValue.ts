import { z } from 'zod';
import { createStore } from 'zustand';

import type { KeyValueStorage } from '../services/device';

const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type StorageProblem = 'unreadable' | 'newerFormat' | 'unsaved';

type State<Value> = { value: Value; problem: StorageProblem | null };

type Options<Value> = {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  initial: Value;
};

/**
 * A value that survives a relaunch. zustand's `persist` would write over data that it failed to
 * read; this keeps changes in memory instead, and reports the problem.
 */
export function createSavedValue<Value>({ storage, key, schema, initial }: Options<Value>) {
  const { setState, ...store } = createStore<State<Value>>(() => ({
    value: initial,
    problem: null,
  }));
  let wasRead = false;

  async function load(): Promise<void> {
    try {
      const text = await storage.getItem(key);
      const stored = text === null ? null : envelope.parse(JSON.parse(text));
      if (stored && stored.version > FORMAT_VERSION) return setState({ problem: 'newerFormat' });
      const value = stored ? schema.parse(stored.data) : initial;
      wasRead = true;
      setState({ value, problem: null });
    } catch {
      setState({ problem: 'unreadable' });
    }
  }

  /** Takes effect at once, and never rejects: a failed write becomes the store's `problem`. */
  async function save(value: Value): Promise<void> {
    setState({ value });
    if (!wasRead) return;
    try {
      // A listener may have just saved a newer value, which this write must not undo.
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data: get() }));
      setState({ problem: null });
    } catch {
      setState({ problem: 'unsaved' });
    }
  }

  /** Repeats what failed, unless reading again would discard the driver's changes since. */
  async function retry(): Promise<void> {
    const { value, problem } = store.getState();
    if (problem === 'unsaved') await save(value);
    if (problem === 'unreadable' && value === initial) await load();
  }

  function get(): Value {
    return store.getState().value;
  }

  return { ...store, get, load, save, retry };
}

export type SavedValue<Value> = ReturnType<typeof createSavedValue<Value>>;
