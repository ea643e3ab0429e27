import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Notifier, Phone} from '../../core/ports/devices';

interface Notice {
  id: number;
  title: string;
  body: string;
}

const MAX_WAITING = 10;
const SHOWN_MS = 12_000;

/** The on-device Notifier: a buzz, and a banner over whichever screen is open. */
export class Notices implements Notifier {
  /** Newest first. */
  readonly store = createStore<{notices: Notice[]}>(() => ({notices: []}));
  private lastId = 0;

  constructor(private readonly phone: Phone) {}

  notify(title: string, body: string): void {
    const others = this.store
      .getState()
      .notices.filter(notice => notice.title !== title || notice.body !== body);
    this.store.setState({
      notices: [{id: ++this.lastId, title, body}, ...others].slice(
        0,
        MAX_WAITING,
      ),
    });
    this.phone.buzz(title, body);
  }

  dismiss(id: number): void {
    this.store.setState(({notices}) => ({
      notices: notices.filter(notice => notice.id !== id),
    }));
  }

  /** Dismisses a notice once it has been in view long enough. Time behind a locked screen does not count. */
  dismissOnceSeen(id: number): Stop {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = this.phone.watchForeground(foreground => {
      clearTimeout(timer);
      if (foreground) {
        timer = setTimeout(() => this.dismiss(id), SHOWN_MS);
      }
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }

  clear(): void {
    this.store.setState({notices: []});
  }
}
