import type {Stop} from '../core/ports/common';

/** Runs one of the phone's resources for as long as it has a listener. */
export class Shared<Listener> {
  private readonly members = new Set<{listener: Listener}>();
  private stop: Stop | null = null;

  /** `start` must not call a listener before it has returned. */
  constructor(private readonly start: () => Stop) {}

  join(listener: Listener): Stop {
    const member = {listener};
    this.members.add(member);
    if (this.members.size === 1) {
      this.stop = this.start();
    }
    return () => {
      if (this.members.delete(member) && this.members.size === 0) {
        this.stop?.();
      }
    };
  }

  /** A listener that joins meanwhile is not told, nor is one that leaves. */
  tell(call: (listener: Listener) => void): void {
    for (const member of [...this.members]) {
      if (this.members.has(member)) {
        call(member.listener);
      }
    }
  }
}
