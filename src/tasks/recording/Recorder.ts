import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {OpenState} from '../../core/records/types';
import {
  acceptEstimate,
  recordLoad,
  removeLoad,
  typeStartWeight,
  typeWeight,
  type Verdict,
} from '../../core/session/entries';
import {LiveSession} from '../../core/session/LiveSession';
import {changesOf, isOpen, type NewSession} from '../../core/session/records';
import type {Closing} from '../../core/session/recordsOf';
import {saveBlock} from '../../core/session/view';
import {readSession} from '../../database/sessions';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {openSessions} from '../scale/selection';
import type {Workspace} from '../Workspace';
import {Alerts} from './Alerts';
import {Attendant} from './Attendant';
import type {Recording, Shown} from './Recording';

export interface SessionChoice extends Pick<
  NewSession,
  'equipmentId' | 'fieldId' | 'productIds'
> {
  /** It follows straight on from the last session, whose end weights can stand in for a silent scale. */
  carryOver?: boolean;
}

const SAVE_REFUSALS = {
  move: 'Say first whether this is one field or two.',
  offer: 'Answer every fill on offer first.',
  endWeight:
    'Every tank needs a settled end weight, or an estimate that you have accepted.',
};

/** The operator's taps on the session that this phone records, from its set-up to Save. There is one at a time. */
export class Recorder {
  /** Parts that have not changed keep their identity, so only what shows a change is drawn again. */
  readonly store = createStore<Shown & {state: OpenState | null}>(() => ({
    state: null,
    status: null,
    idle: null,
  }));
  /** False while a tank has no start weight. */
  readonly apply = this.tap(live => live.apply());
  readonly pause = this.tap(live => live.pause());
  readonly finish = this.tap(live => live.finish());
  readonly reopen = this.tap(live => live.reopen());
  readonly recordLoad = this.tap(recordLoad);
  readonly removeLoad = this.tap(removeLoad);
  readonly typeWeight = this.tap(typeWeight);
  readonly typeStartWeight = this.tap(typeStartWeight);
  readonly acceptEstimate = this.tap(acceptEstimate);
  /** Null goes back to the measured area. */
  readonly typeArea = this.tap((live, typedAreaHa: number | null) =>
    live.edit({typedAreaHa}),
  );
  /** For a session that was begun on the wrong field. */
  readonly moveTo = this.tap((live, fieldId: string) => live.edit({fieldId}));
  /** The work that seemed to be elsewhere is on this field after all. */
  readonly stayInField = this.tap(live =>
    live.weigher.say({kind: 'sameField'}),
  );
  /** Saves the field as it stood when the work left it, and carries on in `fieldId` from there. From the cab, this is its Apply. */
  readonly splitTo = this.tap((live, fieldId: string) => {
    const closed = live.split(this.workspace.devices.newId(), fieldId);
    this.current.recording.journal.add(changesOf(closed));
    if (!live.standing.finishing) {
      live.apply();
    }
  });
  private readonly attendant: Attendant;
  private opening = false;
  private closing: Promise<string> | null = null;
  private shown = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
  ) {
    const {notifier, devices} = workspace;
    const alerts = new Alerts((title, body) =>
      this.shown
        ? devices.phone.buzz(title, body)
        : notifier.notify(title, body),
    );
    this.attendant = new Attendant(workspace, scale, shown => {
      const state = shown.status?.view.session.state ?? null;
      alerts.review(shown, devices.clock.monotonicMs());
      this.store.setState(
        old => replaceEqualDeep(old, {...shown, state}),
        true,
      );
    });
  }

  start(): Promise<void> {
    return this.attendant.start();
  }

  stop(): Promise<void> {
    return this.attendant.stop();
  }

  /** While the Apply tab's own banners are in view, its alerts only buzz. */
  onScreen(): Stop {
    this.shown = true;
    return () => {
      this.shown = false;
    };
  }

  begin({carryOver = false, ...choice}: SessionChoice): Promise<void> {
    const {database, devices, deviceId} = this.workspace;
    return this.open(choice.equipmentId, async recording => {
      const {weigher, equipmentId} = recording;
      const open = await openSessions(database);
      if (open.some(session => session.equipmentId === equipmentId)) {
        const {name} = (await database.get('equipment', equipmentId))!;
        throw new Error(
          `${name} has a field open on another phone. Take it over on the Apply tab.`,
        );
      }
      weigher.nowMs = devices.clock.monotonicMs();
      weigher.setDate(Math.round(devices.clock.wallMs()));
      const opening = {...choice, id: devices.newId(), deviceId};
      const live = LiveSession.begin(weigher, opening, carryOver);
      await this.attendant.take(recording, live);
    });
  }

  async takeOver(id: string): Promise<void> {
    const {session, tanks} = await readSession(this.workspace.database, id);
    if (!tanks.length || session.deleted || !isOpen(session)) {
      throw new Error('That session is no longer open.');
    }
    return this.open(session.equipmentId, recording =>
      this.attendant.resume(recording, id, 'takenOver'),
    );
  }

  /** A moved zero can be answered with no field open. */
  async declineOffer(
    tank: number,
    id: number,
    verdict: Verdict,
  ): Promise<void> {
    await this.attendant.recording?.decline(tank, id, verdict);
  }

  /** Resolves to the saved session's id. If the write fails, the session stays open. */
  async save(): Promise<string> {
    const block = saveBlock(this.current.live);
    if (block) {
      throw new Error(SAVE_REFUSALS[block]);
    }
    return this.close('finished');
  }

  async discard(): Promise<string> {
    await this.finish();
    return this.close('discarded');
  }

  private get current(): {recording: Recording; live: LiveSession} {
    const {recording} = this.attendant;
    if (!recording?.live) {
      throw new Error('No field is open on this phone.');
    }
    return {recording, live: recording.live};
  }

  /** Makes a tap of a change to the open session. */
  private tap<Args extends unknown[], Result>(
    change: (live: LiveSession, ...args: Args) => Result,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const {recording, live} = this.current;
      return recording.act(() => change(live, ...args));
    };
  }

  private async open(
    equipmentId: string,
    prepare: (recording: Recording) => Promise<void>,
  ): Promise<void> {
    if (this.attendant.recording?.live || this.opening) {
      throw new Error(
        'This phone already has a field open. Finish that one first.',
      );
    }
    this.opening = true;
    try {
      await this.scale.select(equipmentId);
      await this.attendant.catchUp();
      const {recording} = this.attendant;
      if (recording?.equipmentId !== equipmentId) {
        throw new Error('This equipment is not on this phone yet.');
      }
      await prepare(recording);
    } finally {
      this.opening = false;
    }
  }

  private close(state: Closing): Promise<string> {
    const {recording, live} = this.current;
    const close = async (): Promise<string> => {
      const records = live.close(state);
      await recording.journal.close(records);
      await recording.act(() => live.weigher.passed(records));
      return records.session.id;
    };
    return (this.closing ??= close().finally(() => (this.closing = null)));
  }
}
