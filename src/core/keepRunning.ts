export type Stop = () => void;

type Source = { subscribe(listener: () => void): Stop };
type Job = { key: string; start(): Stop };

/**
 * `useEffect` for work that has no screen. Whenever a source changes, it asks which job is wanted,
 * and replaces the running one if the key differs.
 */
export function keepRunning(sources: Source[], wantedJob: () => Job | null): void {
  let key: string | undefined;
  let stop: Stop | undefined;

  function update() {
    const job = wantedJob();
    if (job?.key === key) return;
    key = job?.key;
    stop?.();
    stop = job?.start();
  }

  sources.forEach((source) => source.subscribe(update));
  update();
}
