import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Notifier, Phone} from '../../core/ports/devices';

type Notice = {title: string; body: string};

const MAX_WAITING = 10;
const SHOWN_MS = 12_000;

/** The on-device Notifier: a buzz, and a banner over whichever screen is open. */
export class Notices implements Notifier {
  /** Newest first. */
  readonly store = createStore<{notices: Notice[]}>(() => ({notices: []}));

  constructor(private readonly phone: Phone) {}

  notify(title: string, body: string): void {
    this.dismiss({title, body});
    this.store.setState(({notices}) => ({
      notices: [{title, body}, ...notices].slice(0, MAX_WAITING),
    }));
    this.phone.buzz(title, body);
  }

  dismiss({title, body}: Notice): void {
    this.store.setState(({notices}) => ({
      notices: notices.filter(
        each => each.title !== title || each.body !== body,
      ),
    }));
  }

  /** Dismisses a notice once it has been in view long enough. Time behind a locked screen does not count. */
  dismissOnceSeen(notice: Notice): Stop {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = this.phone.watchForeground(foreground => {
      clearTimeout(timer);
      if (foreground) {
        timer = setTimeout(() => this.dismiss(notice), SHOWN_MS);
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
