import {lastOf} from '../log/arithmetic';
import type {LogMs} from '../log/entries';
import {findMove, type Move} from '../log/places';
import type {Books} from '../log/reckon';
import {cache} from './cache';
import type {Plan} from './plan';
import {areaHaOf, metresOf, workSpanOf} from './recordsOf';
import type {Weigher} from './Weigher';

const LOOK_EVERY_MS = 30_000;
/** New ground shows within this long, so the cab need not look further back. */
const RECENT_MS = 15 * 60_000;

/** Work that seems to have gone on in another field. */
export interface MoveView extends Move {
  /** On the summary: each tank's amount and the area, before that moment and after. */
  parts: {appliedKg: number[]; areaHa: number | null}[] | null;
}

function partsAt(at: LogMs, weigher: Weigher, all: Books): MoveView['parts'] {
  const [first, whole] = [weigher.reckon({ends: [], closeAt: at}), all].map(
    books => ({
      appliedKg: books.tanks.map(tank => tank.usedKg),
      areaHa: areaHaOf(books, weigher.equipment.widthM),
    }),
  );
  const second = {
    appliedKg: whole.appliedKg.map((kg, tank) => kg - first.appliedKg[tank]),
    areaHa: whole.areaHa && whole.areaHa - (first.areaHa ?? 0),
  };
  return [first, second];
}

/** Looks now and then for a second field in an open session, and thoroughly once it is finished. */
export class MoveWatcher {
  private readonly seen = cache<MoveView | null>();
  private movedAt = -Infinity;

  find({weigher, plan}: {weigher: Weigher; plan: Plan}): MoveView | null {
    const {standing, now, open} = weigher;
    const {finishing, taps, course} = standing;
    const books = weigher.books();
    const turn = finishing ? books : Math.floor(now / LOOK_EVERY_MS);
    const {toCoverHa} = plan.tanks[0];
    return this.seen([standing, turn, toCoverHa], () => {
      const deniedAt = lastOf(taps.all('sameField'))?.at ?? -Infinity;
      const fieldM =
        deniedAt > course.start.at ? null : metresOf(toCoverHa, plan.widthM);
      const sinceAt = finishing
        ? -Infinity
        : Math.min(now, this.movedAt) - RECENT_MS;
      const afterAt = Math.max(sinceAt, deniedAt, course.startAt);
      const move = open?.session.delivery
        ? null
        : findMove(books.ground, workSpanOf(books), afterAt, fieldM);
      this.movedAt = move?.at ?? Infinity;
      const parts = move && finishing ? partsAt(move.at, weigher, books) : null;
      return move && {...move, parts};
    });
  }
}
