import type {Stop} from '../core/ports/common';

export const allOf =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());

/** Makes a function that stops what it last started, and then starts the next thing, if there is one. */
export function replacing(): (start?: () => Stop) => void {
  let stop: Stop | undefined;
  return start => {
    const stopLast = stop;
    stop = undefined;
    stopLast?.();
    stop = start?.();
  };
}

/** Runs one of the phone's resources for as long as it has a listener. */
export class Shared<Listener> {
  private readonly members = new Set<{listener: Listener}>();
  private readonly run = replacing();

  /** `start` must not call a listener before it has returned. `greet` tells a new one how things stand. */
  constructor(
    private readonly start: () => Stop,
    private readonly greet?: (listener: Listener) => void,
  ) {}

  readonly join = (listener: Listener): Stop => {
    const member = {listener};
    if (this.members.add(member).size === 1) {
      this.run(this.start);
    }
    this.greet?.(listener);
    return () => {
      if (this.members.delete(member) && !this.members.size) {
        this.run();
      }
    };
  };

  /** A listener that joins meanwhile is not told, nor is one that leaves. */
  tell(call: (listener: Listener) => void): void {
    [...this.members].forEach(
      member => this.members.has(member) && call(member.listener),
    );
  }
}
