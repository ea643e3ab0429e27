import {lastOf} from './arithmetic';
import type {LogMs, PauseCause, Said, SaidOf, Span} from './entries';

/** A time of applying. It ends at Infinity while it lasts. */
export interface Spell {
  fromAt: LogMs;
  toAt: LogMs;
  endedBy: PauseCause | null;
}

/** A session's cuts. Those that have not come yet are at Infinity. */
export interface Course {
  start: SaidOf<'start'>;
  startAt: LogMs;
  /** When Finish was tapped, unless the operator went back from it. */
  finishAt: LogMs;
  /** Each tank's end since then. */
  ends: (SaidOf<'end'> | undefined)[];
  /** When it was saved, or when another session began. */
  closeAt: LogMs;
  /** Another session has begun since. */
  overtaken: boolean;
}

export const endAtOf = ({ends, closeAt}: Course, tank: number): LogMs =>
  Math.min(ends[tank]?.at ?? Infinity, closeAt);

const beganAt = (start: SaidOf<'start'>): LogMs => start.span?.[0] ?? start.at;

/** What the operator's taps say of when the machine was applying, and where its sessions begin and end. */
export class Taps {
  readonly spells: Spell[] = [];

  constructor(readonly said: Said[]) {
    for (const entry of said) {
      const spell = lastOf(this.spells);
      const open = spell?.toAt === Infinity;
      if (entry.kind === 'apply' && !open) {
        this.spells.push({fromAt: entry.at, toAt: Infinity, endedBy: null});
      } else if (
        open &&
        (entry.kind === 'pause' ||
          entry.kind === 'finish' ||
          (entry.kind === 'start' && !entry.span))
      ) {
        spell.toAt = Math.max(spell.fromAt, entry.at);
        spell.endedBy = (entry.kind === 'pause' && entry.cause) || null;
      }
    }
  }

  all<Kind extends Said['kind']>(kind: Kind): SaidOf<Kind>[] {
    return this.said.filter(entry => entry.kind === kind) as SaidOf<Kind>[];
  }

  between([fromAt, toAt]: Span, ...kinds: Said['kind'][]): boolean {
    return this.said.some(
      ({kind, at}) => at >= fromAt && at <= toAt && kinds.includes(kind),
    );
  }

  applyingIn([fromAt, toAt]: Span): boolean {
    return this.spells.some(
      spell =>
        spell.fromAt <= toAt &&
        (spell.toAt > fromAt || spell.toAt === Infinity),
    );
  }

  /** Undefined for a session that did not begin in this part of the log. */
  courseOf(sessionId: string): Course | undefined {
    const start = this.all('start').find(each => each.sessionId === sessionId);
    return start && this.follow(start);
  }

  /** The same for a saved session, of which the log may hold only the end. */
  endOf(sessionId: string): Course | undefined {
    const starts = this.all('start');
    const closed = this.all('close').some(each => each.sessionId === sessionId);
    const split = starts.some(each => each.splits === sessionId);
    const unread = {
      kind: 'start',
      at: -Infinity,
      sessionId,
      carryOver: false,
    } as const;
    return (
      this.courseOf(sessionId) ??
      (closed || split ? this.follow(unread) : undefined)
    );
  }

  private follow(start: SaidOf<'start'>): Course {
    const startAt = beganAt(start);
    const course: Course = {
      start,
      startAt,
      finishAt: Infinity,
      ends: [],
      closeAt: Infinity,
      overtaken: false,
    };
    const {said} = this;
    const ownEnd = said.findIndex(
      entry =>
        (entry.kind === 'close' && entry.sessionId === start.sessionId) ||
        (entry.kind === 'start' && entry.splits === start.sessionId),
    );
    const own = said.indexOf(start);
    for (const [index, entry] of said.entries()) {
      if (entry.at < startAt || (index < own && !start.span)) {
        continue;
      }
      if (
        entry.kind === 'start' &&
        index > own &&
        entry.sessionId !== start.sessionId
      ) {
        if (own < 0 && index < ownEnd) {
          Object.assign(course, {
            finishAt: Infinity,
            ends: [],
            closeAt: Infinity,
          });
          continue;
        }
        course.overtaken = true;
        course.closeAt = Math.min(course.closeAt, beganAt(entry));
        course.ends = course.ends.map(end =>
          end && end.at <= course.closeAt ? end : undefined,
        );
        break;
      } else if (entry.kind === 'finish') {
        course.finishAt = entry.at;
      } else if (entry.kind === 'end') {
        course.ends[entry.tank] = entry;
      } else if (entry.kind === 'close') {
        // A phone that is behind with the news closes the machine's session under another's name.
        course.closeAt = entry.at;
      } else if (entry.kind === 'reopen' || entry.kind === 'apply') {
        // A typed end weight stands until more goes out.
        const keeps = entry.kind === 'reopen';
        course.ends = course.ends.map(end =>
          keeps && end?.source === 'typed' ? end : undefined,
        );
        course.finishAt = course.closeAt = Infinity;
      }
    }
    return course;
  }
}
