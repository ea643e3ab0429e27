import {lastOf} from '../log/arithmetic';
import type {LogMs} from '../log/entries';
import {findMove, type Move} from '../log/places';
import type {Books} from '../log/reckon';
import type {Plan} from './plan';
import {hectares, workSpanOf} from './recordsOf';

const LOOK_EVERY_MS = 30_000;
/** New ground shows within this long, so the cab need not look further back. */
const RECENT_MS = 15 * 60_000;

/** Looks now and then for a second field in an open session, and thoroughly once it is finished. */
export class MoveWatcher {
  private seen: {at: LogMs; books: Books; move: Move | null} | null = null;

  moveIn(
    books: Books,
    {widthM, tanks}: Plan,
    now: LogMs,
    finishing: boolean,
  ): Move | null {
    const {seen} = this;
    const span = workSpanOf(books);
    const deniedAt = lastOf(books.taps.all('sameField'))?.at ?? -Infinity;
    if (
      seen &&
      deniedAt < seen.at &&
      (seen.books === books || (!finishing && now - seen.at < LOOK_EVERY_MS))
    ) {
      return seen.move;
    }
    const {toCoverHa} = tanks[0];
    const denied = deniedAt > books.course.start.at;
    const fieldM =
      widthM && toCoverHa > 0 && !denied
        ? toCoverHa / hectares(1, widthM)
        : null;
    const sinceAt =
      finishing || !seen
        ? -Infinity
        : Math.min(now - RECENT_MS, (seen.move?.at ?? Infinity) - RECENT_MS);
    const afterAt = Math.max(sinceAt, deniedAt, books.course.startAt);
    const move = findMove(books.ground, span, afterAt, fieldM);
    this.seen = {at: now, books, move};
    return move;
  }
}
