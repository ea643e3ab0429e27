import {createStore} from 'zustand/vanilla';
import type {Notifier, Phone} from '../../core/ports/devices';

export interface Notice {
  id: number;
  title: string;
  body: string;
}

const MAX_WAITING = 10;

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
    this.phone.buzz();
  }

  dismiss(id: number): void {
    this.store.setState(({notices}) => ({
      notices: notices.filter(notice => notice.id !== id),
    }));
  }

  clear(): void {
    this.store.setState({notices: []});
  }
}
