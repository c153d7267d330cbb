import { createStore } from 'zustand';

import { attempt, RETRY_MS } from '../attempt';
import type { Services } from '../services';
import { storeContext, type Store } from '../store';
import { decode, encode, type Format } from './format';

type StorageProblem = 'unreadable' | 'newerFormat' | 'unsaved';

/** Used instead of zustand's `persist`, which writes over data that it failed to read. */
export type StorageStore = {
  problems: Record<string, StorageProblem | null>;
  /** Damaged text was copied aside, and the driver has not yet closed the notice. */
  hasDamageNotice: boolean;
  /**
   * Undefined means that the caller keeps what it has: the read failed, was already done, or
   * would discard a change that the driver has made since.
   */
  read<Value>(format: Format<Value>): Promise<Value | undefined>;
  /** Never rejects. A failure becomes a problem, and is tried again. */
  write<Value>(format: Format<Value>, value: Value): Promise<void>;
  retryWrites(): Promise<void>;
  closeDamageNotice(): void;
};

export function createStorageStore({ clock, log, storage }: Services): Store<StorageStore> {
  // A key is here once it has been read, and only then may it be written.
  const savedTexts = new Map<string, string>();
  const unsavedTexts = new Map<string, string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<StorageStore>((set, get) => {
    function report(key: string, problem: StorageProblem | null): void {
      set({ problems: { ...get().problems, [key]: problem } });
    }

    /** Rejects if damaged text cannot be copied aside, so that nothing then replaces it. */
    async function readAndKeepDamage<Value>(format: Format<Value>) {
      const text = await storage.getItem(format.key);
      const stored = decode(format, text);
      if (text !== null && stored !== 'newerFormat' && stored.damage) {
        log.error(`check ${format.key}`, stored.damage);
        await storage.setItem(`${format.key}.damaged.${clock.now().toISOString()}`, text);
      }
      return stored;
    }

    async function flush(key: string): Promise<void> {
      const text = unsavedTexts.get(key);
      if (text === undefined || !savedTexts.has(key)) return;

      const { ok } = await attempt(log, `write ${key}`, () => storage.setItem(key, text));
      // A newer write reports for itself.
      if (unsavedTexts.get(key) !== text) return;
      report(key, ok ? null : 'unsaved');
      if (ok) {
        savedTexts.set(key, text);
        unsavedTexts.delete(key);
      } else {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(get().retryWrites, RETRY_MS);
      }
    }

    return {
      problems: {},
      hasDamageNotice: false,

      async read(format) {
        const { key } = format;
        const isInUse = () => savedTexts.has(key) || unsavedTexts.has(key);
        if (isInUse()) return undefined;

        const { value: stored } = await attempt(log, `read ${key}`, () =>
          readAndKeepDamage(format),
        );
        if (isInUse()) return undefined;
        if (!stored || stored === 'newerFormat') {
          report(key, stored ?? 'unreadable');
          return undefined;
        }
        savedTexts.set(key, encode(stored.value));
        report(key, null);
        if (stored.damage) {
          // What could be read waits here for `retryWrites`, which runs once the driver can be told.
          unsavedTexts.set(key, encode(stored.value));
          set({ hasDamageNotice: true });
        }
        return stored.value;
      },

      async write({ key }, value) {
        const text = encode(value);
        if (text === (unsavedTexts.get(key) ?? savedTexts.get(key))) return;
        unsavedTexts.set(key, text);
        await flush(key);
      },

      async retryWrites() {
        await Promise.all([...unsavedTexts.keys()].map(flush));
      },

      closeDamageNotice: () => set({ hasDamageNotice: false }),
    };
  });
}

export const [StorageProvider, useStorage] = storeContext<StorageStore>('Storage');
