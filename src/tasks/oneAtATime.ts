interface Job {
  /** Resolves after a run that began no earlier than this call. Calls made during a run share the next. */
  request(): Promise<void>;
  /** Resolves once the runs asked for so far have ended. */
  idle(): Promise<void>;
}

export function oneAtATime(work: () => Promise<void>): Job {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  return {
    request() {
      if (!next) {
        next = last.then(() => {
          next = null;
          return work();
        });
        // A failure belongs to those who asked for that run.
        last = next.catch(() => {});
      }
      return next;
    },
    idle: () => last,
  };
}
