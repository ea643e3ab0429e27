import {useEffect, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import {useConfirm} from '../../components/ConfirmDialog';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import type {Claim} from '../../core/live/calibration';
import {formatIn, plainWeightUnit} from '../../core/units';
import {
  proposeAdjustment,
  saveAdjustment,
  undoAdjustment,
} from '../../tasks/scale/adjusting';
import type {WeighedTank} from './useWeighedTanks';

interface Props {
  tank: WeighedTank;
  /** All but its weight, which is asked here. */
  claim: Omit<Claim, 'kg'>;
  step?: {at: number; of: number};
  onClose?: () => void;
  onBack: () => void;
  onNext: () => void;
  onUndone?: () => void;
}

/** Takes the operator's word on one tank, waits for it to settle, asks about a large change, and saves. */
const ClaimStep = ({tank, claim, onUndone, ...flow}: Props): ReactElement => {
  const farm = useFarm();
  const confirm = useConfirm();
  const {equipmentId, tankIndex, label} = tank;
  const unit = plainWeightUnit(useSettings());
  const form = useForm({kg: numberInput({min: 0, max: 100_000}, unit)});
  const connected = useLive(state => state.link === 'connected');
  const taring = claim.kind === 'holds';
  const [typing, setTyping] = useState(!taring);
  const [waiting, setWaiting] = useState<AbortController | null>(null);
  // The step stays after its tare, or a double tap would go on to tare the next tank.
  const [outcome, setOutcome] = useState<string | null>(null);
  useEffect(() => () => waiting?.abort(), [waiting]);

  const adjust = async (kg: number): Promise<void> => {
    const wait = new AbortController();
    setWaiting(wait);
    const job = {...tank, claim: {...claim, kg}, unit, signal: wait.signal};
    const adjustment = await proposeAdjustment(farm, job).finally(() =>
      setWaiting(now => (now === wait ? null : now)),
    );
    const onConfirm = async (): Promise<void> => {
      await saveAdjustment(farm, equipmentId, adjustment!);
      setTyping(false);
      setOutcome(adjustment!.outcome);
    };
    if (adjustment?.warning) {
      const title = `A big change to ${label}`;
      const message = adjustment.warning;
      confirm({title, message, confirmLabel: 'Change it', onConfirm});
    } else if (adjustment) {
      await onConfirm();
    }
  };
  const undo = async (): Promise<void> => {
    await undoAdjustment(farm, equipmentId, tankIndex);
    setOutcome(null);
    onUndone?.();
  };

  const page = {...flow, title: taring ? 'Tare' : 'Calibrate'};
  const readings = (
    <>
      {waiting && (
        <Banner
          icon="timer-sand"
          title="Waiting for it to settle"
          message="Stop, and stay off the frame."
          actions={[{label: 'Stop waiting', onPress: () => setWaiting(null)}]}
        />
      )}
      <TankCards compact />
      {!(waiting && connected) && <LinkBanner inSetup />}
    </>
  );
  if (outcome) {
    return (
      <StepPage
        {...page}
        question={`${label} is ${taring ? 'tared' : 'calibrated'}`}
        hint={outcome}
        nextLabel={taring ? 'Next' : 'Done'}
        nextIcon={taring ? 'arrow-right' : 'check'}>
        {readings}
        <ActionButton kind="link" icon="undo" label="Undo" onPress={undo} />
      </StepPage>
    );
  }
  if (!typing) {
    const hint = tank.zeroed ? 'It already has a zero. Skip to keep it.' : '';
    return (
      <StepPage
        {...page}
        question={`Is ${label} empty?`}
        hint={hint}
        nextLabel="Skip">
        {!waiting && (
          <>
            <ActionButton
              icon="numeric-0-circle"
              label="Yes, tare it"
              onPress={() => adjust(0)}
            />
            <ActionButton
              kind="outline"
              label="No, it holds this much now…"
              onPress={() => setTyping(true)}
            />
          </>
        )}
        {readings}
      </StepPage>
    );
  }
  const {field, ...words} = {
    holds: {
      question: `How much is in ${label} now?`,
      hint: 'A close guess will do. It changes no amount applied.',
      field: 'It holds',
    },
    weighs: {
      question: `How much is in ${label}?`,
      hint: 'All of it, with whatever was there before the last fill.',
      field: 'Known weight',
    },
    ticket: {
      question: 'What does the ticket say?',
      hint: `The scale made that fill ${formatIn(claim.weighedKg ?? 0, unit).text}.`,
      field: 'Ticket weight',
    },
  }[claim.kind];
  const stopTyping = (): void => {
    setWaiting(null);
    setTyping(false);
  };
  return (
    <StepPage
      {...page}
      {...words}
      onBack={taring ? stopTyping : flow.onBack}
      onNext={form.submit(({kg}) => adjust(kg))}
      nextLabel={taring ? 'Set' : 'Calibrate'}
      nextIcon="check"
      nextDisabled={!!waiting}>
      <TextField label={field} editable={!waiting} {...form.field('kg')} />
      {readings}
    </StepPage>
  );
};

export default ClaimStep;
