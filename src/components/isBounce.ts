import type {GestureResponderEvent} from 'react-native';

const BOUNCE_MS = 500;
/** Less than the smallest target, so that a quick tap on the next control counts. */
const BOUNCE_REACH = 40;

let last = {atMs: -Infinity, x: 0, y: 0};

/**
 * A bump in the cab lands one tap twice. By then the first may have put another control under the
 * finger, such as the next tank's Confirm, so taps are compared across the whole app.
 */
export function isBounce(event: GestureResponderEvent | undefined): boolean {
  if (!event) {
    return false;
  }
  const {
    pageX: x,
    pageY: y,
    timestamp: atMs = event.timeStamp,
  } = event.nativeEvent;
  const bounced =
    Math.abs(atMs - last.atMs) < BOUNCE_MS &&
    Math.hypot(x - last.x, y - last.y) < BOUNCE_REACH &&
    // A browser counts the clicks of a series itself.
    (event.nativeEvent as {detail?: number}).detail !== 1;
  if (!bounced) {
    last = {atMs, x, y};
  }
  return bounced;
}
