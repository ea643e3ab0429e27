import {useEffect, useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useFarm, useSettings} from '../../contexts';
import type {Adjustment, Claim} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import {plainWeightUnit} from '../../core/units';
import {proposeAdjustment, saveAdjustment} from '../../tasks/scale/adjusting';
import LiveReadings from './LiveReadings';

interface Adjusting {
  waiting: boolean;
  /** Waits for a settled weight, asks about a large change, and saves. Leaving the step calls it off. */
  adjust(claim: Claim): Promise<void>;
  /** The live weights, with the wait and the question. */
  readings: ReactElement;
}

export function useAdjusting(
  {id: equipmentId, tankLabels}: Equipment,
  tankIndex: number,
  onDone: (outcome: string) => void,
): Adjusting {
  const farm = useFarm();
  const unit = plainWeightUnit(useSettings());
  const [running, setRunning] = useState<AbortController | null>(null);
  const [doubtful, setDoubtful] = useState<Adjustment | null>(null);
  useEffect(() => () => running?.abort(), [running]);

  const save = async (adjustment: Adjustment): Promise<void> => {
    await saveAdjustment(farm, equipmentId, adjustment);
    setDoubtful(null);
    onDone(adjustment.outcome);
  };
  const adjust = async (claim: Claim): Promise<void> => {
    const controller = new AbortController();
    const {signal} = controller;
    setRunning(controller);
    const adjustment = await proposeAdjustment(farm, {
      equipmentId,
      tankIndex,
      claim,
      unit,
      signal,
    }).finally(() => setRunning(now => (now === controller ? null : now)));
    if (adjustment?.warning) {
      setDoubtful(adjustment);
    } else if (adjustment) {
      await save(adjustment);
    }
  };

  const readings = (
    <>
      <LiveReadings
        onStopWaiting={running ? () => setRunning(null) : undefined}
      />
      {doubtful && (
        <ConfirmDialog
          title={`A big change to ${tankLabels[tankIndex]}`}
          message={doubtful.warning!}
          confirmLabel="Change it"
          onConfirm={() => save(doubtful)}
          onCancel={() => setDoubtful(null)}
        />
      )}
    </>
  );
  return {waiting: running !== null, adjust, readings};
}
