import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Notifier} from '../../core/ports/devices';
import type {OpenState} from '../../core/records/types';
import {
  closedRecords,
  openRecords,
  saveBlock,
} from '../../core/session/closing';
import {
  acceptEstimate,
  recordLoad,
  removeLoad,
  typeStartWeight,
  typeWeight,
  type LoadEntry,
} from '../../core/session/entries';
import type {LiveSession} from '../../core/session/LiveSession';
import type {Verdict} from '../../core/session/Answers';
import type {Commit} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
import {CHECKPOINT} from './Journal';
import {
  openNewSession,
  reopenSession,
  takeOverSession,
  type SessionChoice,
} from './openSession';
import {PLAN_TABLES, readPlan} from './readPlan';
import {Recording, type RecordingStatus} from './Recording';

interface RecorderState {
  state: OpenState | null;
  /** Parts that have not changed keep their identity, so only what shows a change is drawn again. */
  status: RecordingStatus | null;
}

const IDLE: RecorderState = {state: null, status: null};

const SAVE_REFUSALS = {
  offer: 'Answer every fill on offer first.',
  endWeight:
    'Every tank needs a settled end weight, or an estimate that you have accepted.',
};

/** The session that this phone records, from its set-up to Save. There is one at a time. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => IDLE);
  private recording: Recording | null = null;
  private opening = false;
  private shown = false;
  /** Of the session closed last, for one that follows straight on. */
  private toUnloadKg: number[] = [];
  private stopFollowing: Stop | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
  ) {}

  async start(): Promise<void> {
    const live = await reopenSession(this.workspace);
    if (live && (await this.stillOwns(live))) {
      await this.replan(live);
      this.run(this.recordingOf(live));
    }
    this.stopFollowing = this.workspace.database.subscribe(commit => {
      // What fails here is tried again at the next such change.
      this.follow(commit).catch(() => {});
    });
  }

  async stop(): Promise<void> {
    this.stopFollowing?.();
    const {recording} = this;
    this.end();
    await recording?.act(() => {});
  }

  /** While the session's own banners are in view, its alerts only buzz. */
  onScreen(): Stop {
    this.shown = true;
    return () => {
      this.shown = false;
    };
  }

  begin(choice: SessionChoice): Promise<void> {
    return this.open(() =>
      openNewSession(this.workspace, {...choice, toUnloadKg: this.toUnloadKg}),
    );
  }

  takeOver(sessionId: string): Promise<void> {
    return this.open(() => takeOverSession(this.workspace, sessionId));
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

  declineOffer(
    tankIndex: number,
    offerId: number,
    verdict: Verdict,
  ): Promise<void> {
    return this.current.decline(tankIndex, offerId, verdict);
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
  typeArea(areaHa: number | null): Promise<void> {
    return this.act(live => {
      live.checkpoint.session.typedAreaHa = areaHa;
    });
  }

  /** For a session that was begun on the wrong field. */
  async moveTo(fieldId: string): Promise<void> {
    const {live} = this.current;
    live.checkpoint.session.fieldId = fieldId;
    await this.replan(live);
    return this.act(() => {});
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

  private get current(): Recording {
    if (!this.recording) {
      throw new Error('No field is open on this phone.');
    }
    return this.recording;
  }

  private async act<Result>(
    change: (live: LiveSession) => Result,
  ): Promise<Result> {
    return this.current.act(change);
  }

  private async open(prepare: () => Promise<LiveSession>): Promise<void> {
    if (this.recording || this.opening) {
      throw new Error(
        'This phone already has a field open. Finish that one first.',
      );
    }
    this.opening = true;
    try {
      const recording = this.recordingOf(await prepare());
      await this.scale.select(recording.live.checkpoint.session.equipmentId);
      await this.replan(recording.live);
      await recording.journal.write();
      this.run(recording);
    } finally {
      this.opening = false;
    }
  }

  private async close(state: 'finished' | 'discarded'): Promise<string> {
    const recording = this.current;
    const records = closedRecords(recording.live, state);
    this.toUnloadKg = recording.live.ledgers.map(ledger => ledger.toUnloadKg);
    await recording.journal.close(records);
    if (this.recording === recording) {
      this.end();
    }
    return records.session.id;
  }

  private recordingOf(live: LiveSession): Recording {
    const {notifier, devices} = this.workspace;
    const notify: Notifier['notify'] = (title, body) =>
      this.shown
        ? devices.phone.buzz(title, body)
        : notifier.notify(title, body);
    return new Recording(
      {...this.workspace, notifier: {notify}},
      this.scale,
      live,
      status =>
        this.store.setState(
          old =>
            replaceEqualDeep(old, {state: status.view.session.state, status}),
          true,
        ),
    );
  }

  private run(recording: Recording): void {
    this.recording = recording;
    recording.start();
  }

  private end(): void {
    this.recording?.stop();
    this.recording = null;
    this.store.setState(IDLE, true);
  }

  private async follow({origin, tables}: Commit): Promise<void> {
    const {recording} = this;
    if (recording && origin === 'sync' && tables.includes('sessions')) {
      await this.stillOwns(recording.live);
    }
    if (recording && tables.some(table => PLAN_TABLES.includes(table))) {
      await this.replan(recording.live);
      await recording.act(() => {});
    }
  }

  private async replan(live: LiveSession): Promise<void> {
    live.replan(await readPlan(this.workspace.database, openRecords(live)));
  }

  /** Lets go of a session that another phone has taken over. */
  private async stillOwns(live: LiveSession): Promise<boolean> {
    const {database, deviceId, notifier} = this.workspace;
    const stored = await database.get('sessions', live.checkpoint.session.id);
    if (!stored || stored.deviceId === deviceId) {
      return true;
    }
    if (this.recording?.live === live) {
      const abandoned = this.recording.journal.abandon();
      this.end();
      await abandoned;
    }
    await database.save([], [localStateStatement(CHECKPOINT, null)]);
    notifier.notify(
      'Field taken over',
      'Another phone is now recording this field.',
    );
    return false;
  }
}
