import {useEffect, useState} from 'react';

interface Settling {
  waiting: boolean;
  /** Runs a job that waits for a settled weight. Leaving the step calls it off. */
  run<Result>(job: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  cancel(): void;
}

export function useSettling(): Settling {
  const [running, setRunning] = useState<AbortController | null>(null);
  useEffect(() => () => running?.abort(), [running]);
  return {
    waiting: running !== null,
    run: job => {
      const controller = new AbortController();
      setRunning(controller);
      return job(controller.signal).finally(() =>
        setRunning(now => (now === controller ? null : now)),
      );
    },
    cancel: () => setRunning(null),
  };
}
