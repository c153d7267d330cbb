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
  let isSwitching = false;

  function update() {
    if (isSwitching) return;
    const job = wantedJob();
    if (job?.key === key) return;

    isSwitching = true;
    stop?.();
    key = job?.key;
    stop = job?.start();
    isSwitching = false;

    // Starting or stopping a job can itself change which one is wanted.
    update();
  }

  sources.forEach((source) => source.subscribe(update));
  update();
}

export function repeatEvery(intervalMs: number, work: () => void): Stop {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}
