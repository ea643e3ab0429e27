import {createContext, useContext, useRef, useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {messageOf} from '../core/forms';
import {isBounce} from './isBounce';

/** What a control does. It may return a promise, and may throw an error whose message is for the user. */
export type Action = () => unknown;

/** Each page and dialog shows the failures of the controls inside it. Null clears the last one. */
export const FailureContext = createContext<(message: string | null) => void>(
  message => {
    if (message !== null) {
      throw new Error(message);
    }
  },
);

/** Runs an action one press at a time, and shows its failure on the enclosing page or dialog. `press` also ignores a bounce. */
export function useAction(action: Action): {
  run: () => void;
  press: (event: GestureResponderEvent) => void;
  busy: boolean;
} {
  const showFailure = useContext(FailureContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const attempt = async (): Promise<void> => {
    showFailure(null);
    try {
      const result = action();
      if ((result as Promise<unknown> | undefined)?.then) {
        running.current = true;
        setBusy(true);
        await result;
      }
    } catch (error) {
      showFailure(messageOf(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  const run = (): void => {
    if (!running.current) {
      void attempt();
    }
  };
  return {run, press: event => isBounce(event) || run(), busy};
}
