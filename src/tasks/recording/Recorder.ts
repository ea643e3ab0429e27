import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Notifier} from '../../core/ports/devices';
import type {OpenState} from '../../core/records/types';
import {
  acceptEstimate,
  recordLoad,
  removeLoad,
  typeStartWeight,
  typeWeight,
  type LoadEntry,
  type Verdict,
} from '../../core/session/entries';
import type {LiveSession} from '../../core/session/LiveSession';
import {
  beginSession,
  closeSession,
  forgetSession,
  splitSession,
} from '../../core/session/opening';
import {changesOf} from '../../core/session/records';
import {saveBlock, type IdleView} from '../../core/session/view';
import {readSession} from '../../database/sessions';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {openSessions} from '../scale/selection';
import type {Workspace} from '../Workspace';
import {Attendant} from './Attendant';
import type {Recording, RecordingStatus} from './Recording';

interface RecorderState {
  state: OpenState | null;
  /** Parts that have not changed keep their identity, so only what shows a change is drawn again. */
  status: RecordingStatus | null;
  /** Set in its place while the phone is on a machine with no field open. */
  idle: IdleView | null;
}

export interface SessionChoice {
  equipmentId: string;
  fieldId: string;
  /** One for each tank. */
  productIds: string[];
  /** It follows straight on from the last session, whose end weights can stand in for a silent scale. */
  carryOver?: boolean;
}

const NOTHING: RecorderState = {state: null, status: null, idle: null};

const SAVE_REFUSALS = {
  move: 'Say first whether this is one field or two.',
  offer: 'Answer every fill on offer first.',
  endWeight:
    'Every tank needs a settled end weight, or an estimate that you have accepted.',
};

/** The operator's taps on the session that this phone records, from its set-up to Save. There is one at a time. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => NOTHING);
  private readonly attendant: Attendant;
  private opening = false;
  private closing: Promise<string> | null = null;
  private shown = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
  ) {
    const {notifier, devices} = workspace;
    const alarm: Notifier['notify'] = (title, body) =>
      this.shown
        ? devices.phone.buzz(title, body)
        : notifier.notify(title, body);
    this.attendant = new Attendant({...workspace, alarm}, scale, shown =>
      this.store.setState(
        old =>
          replaceEqualDeep(old, {
            ...NOTHING,
            ...shown,
            state: shown?.status?.view.session.state ?? null,
          }),
        true,
      ),
    );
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

  async begin({carryOver = false, ...choice}: SessionChoice): Promise<void> {
    const {database, devices, deviceId} = this.workspace;
    return this.open(choice.equipmentId, async recording => {
      if (
        (await openSessions(database)).some(
          open => open.equipmentId === choice.equipmentId,
        )
      ) {
        const {name} = (await database.get('equipment', choice.equipmentId))!;
        throw new Error(
          `${name} has a field open on another phone. Take it over on the Apply tab.`,
        );
      }
      const {weigher} = recording;
      weigher.nowMs = devices.clock.monotonicMs();
      weigher.setDate(Math.round(devices.clock.wallMs()));
      await this.attendant.take(
        recording,
        beginSession(
          weigher,
          {...choice, id: devices.newId(), deviceId},
          carryOver,
        ),
      );
    });
  }

  async takeOver(sessionId: string): Promise<void> {
    const {database} = this.workspace;
    const records = await readSession(database, sessionId);
    if (
      !records.tanks.length ||
      !(await openSessions(database)).some(open => open.id === sessionId)
    ) {
      throw new Error('That session is no longer open.');
    }
    return this.open(records.session.equipmentId, recording =>
      this.attendant.resume(recording, records, 'takenOver'),
    );
  }

  /** False while a tank has no start weight. */
  apply(): Promise<boolean> {
    return this.act(live => live.apply());
  }

  pause(): Promise<void> {
    return this.act(live => live.pause());
  }

  finish(): Promise<void> {
    return this.act(live => live.finish());
  }

  reopen(): Promise<void> {
    return this.act(live => live.reopen());
  }

  recordLoad(entry: LoadEntry): Promise<void> {
    return this.act(live => recordLoad(live, entry));
  }

  removeLoad(id: string): Promise<void> {
    return this.act(live => removeLoad(live, id));
  }

  /** A moved zero can be answered with no field open. */
  async declineOffer(
    tankIndex: number,
    offerId: number,
    verdict: Verdict,
  ): Promise<void> {
    await this.attendant.recording?.decline(tankIndex, offerId, verdict);
  }

  typeWeight(tankIndex: number, netKg: number): Promise<void> {
    return this.act(live => typeWeight(live, tankIndex, netKg));
  }

  typeStartWeight(tankIndex: number, netKg: number): Promise<void> {
    return this.act(live => typeStartWeight(live, tankIndex, netKg));
  }

  acceptEstimate(tankIndex: number): Promise<void> {
    return this.act(live => acceptEstimate(live, tankIndex));
  }

  /** Null goes back to the measured area. */
  typeArea(typedAreaHa: number | null): Promise<void> {
    return this.act(live => live.edit({typedAreaHa}));
  }

  /** For a session that was begun on the wrong field. */
  async moveTo(fieldId: string): Promise<void> {
    const {recording, live} = this.current;
    live.edit({fieldId});
    await this.attendant.take(recording, live);
  }

  /** The work that seemed to be elsewhere is on this field after all. */
  stayInField(): Promise<void> {
    return this.act(live => live.weigher.say({kind: 'sameField'}));
  }

  /** Saves the field as it stood when the work left it, and carries on in `fieldId` from there. From the cab, this is its Apply. */
  async splitTo(fieldId: string): Promise<void> {
    const {recording, live} = this.current;
    const next = await recording.act(() => {
      const split = splitSession(live, {
        id: this.workspace.devices.newId(),
        fieldId,
      });
      recording.journal.add(...changesOf(split.closed));
      if (!split.live.standing.finishing) {
        split.live.apply();
      }
      return (recording.journal.live = split.live);
    });
    await this.attendant.take(recording, next);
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

  private async act<Result>(
    change: (live: LiveSession) => Result,
  ): Promise<Result> {
    const {recording, live} = this.current;
    return recording.act(() => change(live));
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

  private close(state: 'finished' | 'discarded'): Promise<string> {
    const {recording, live} = this.current;
    const close = async (): Promise<string> => {
      const records = closeSession(live, state);
      await recording.journal.close(records);
      await recording.act(() => forgetSession(live.weigher, records));
      return records.session.id;
    };
    return (this.closing ??= close().finally(() => (this.closing = null)));
  }
}
