/** Ends a subscription. Calling it twice is harmless. */
export type Stop = () => void;

/** Milliseconds on a clock that never jumps. It restarts with the app. */
export type MonotonicMs = number;
