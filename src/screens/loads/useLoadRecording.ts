import {useState} from 'react';
import {useFarm} from '../../contexts';
import {lotTitle} from '../../core/inventory/lots';
import type {LoadEntry} from '../../core/session/entries';
import {formatIn, type Unit} from '../../core/units';
import type {LotSplit} from './useLotSplit';

export interface LoadRecording {
  /** Set once the operator has been told that a lot has too little. The next `record` goes ahead. */
  overdraw: string | null;
  record(totalKg: number): Promise<void>;
}

/** Records a fill or an unload, asking first if it takes more than a lot has left. */
export function useLoadRecording(
  split: LotSplit,
  unit: Unit,
  entry: Omit<LoadEntry, 'parts' | 'overdraws'>,
  onRecorded: () => void,
): LoadRecording {
  const {recorder} = useFarm();
  const choice = JSON.stringify([split.lotId, split.viaTender, split.earlier]);
  const [warned, setWarned] = useState<{choice: string; words: string} | null>(
    null,
  );
  const overdraw = warned?.choice === choice ? warned.words : null;
  return {
    overdraw,
    record: async totalKg => {
      const parts = split.partsOf(totalKg);
      if (parts.some(part => part.addedKg * totalKg <= 0)) {
        throw new Error(
          'The split comes to more than the whole amount. Undo the split.',
        );
      }
      const overdraws = split.overdraws(totalKg);
      if (overdraws.length && !overdraw) {
        const lines = overdraws.map(
          ({balance, kg}) =>
            `${formatIn(kg, unit).text} more than ${lotTitle(balance.lot)} has left.`,
        );
        setWarned({choice, words: lines.join(' ')});
        return;
      }
      const written = recorder.recordLoad({
        ...entry,
        parts,
        overdraws: overdraws.length > 0,
      });
      onRecorded();
      await written;
    },
  };
}
