import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {formatCount} from '../../core/units';
import {linkToAdjust} from '../../tasks/scale/adjusting';
import ClaimStep from './ClaimStep';
import {gated, type FlowProps} from './gated';
import {useWeighedTanks} from './useWeighedTanks';

/** A step for each tank, and then the result. */
const TareScale = ({equipment, navigation, route}: FlowProps): ReactElement => {
  const [step, setStep] = useState(0);
  const tanks = useWeighedTanks(equipment);
  const dropped = useLive(state => state.droppedFrames);
  const onClose = navigation.goBack;
  const page = {onClose, onBack: step ? () => setStep(step - 1) : onClose};
  if (step < tanks.length) {
    return (
      <ClaimStep
        {...page}
        key={step}
        tank={tanks[step]}
        claim={{kind: 'holds'}}
        step={{at: step + 1, of: tanks.length}}
        onNext={() => setStep(step + 1)}
      />
    );
  }
  const untared = tanks
    .flatMap(({zeroed, label}) => (zeroed ? [] : label))
    .join(' and ');
  return (
    <StepPage
      {...page}
      title="Tare"
      question={untared ? `No zero yet for ${untared}` : 'The scale is ready'}
      hint={
        untared &&
        'Until it is tared, its weight includes the tank itself. Amounts applied are still right.'
      }
      onNext={onClose}
      nextLabel="Done"
      nextIcon="check">
      <TankCards compact />
      <LinkBanner inSetup />
      {!untared && (
        <ActionButton
          kind="outline"
          icon="scale-balance"
          label="Calibrate"
          onPress={() => navigation.replace('CalibrateScale', route.params)}
        />
      )}
      {dropped > 0 && (
        <AppText variant="caption" centered>
          {`${formatCount(dropped, 'faulty reading')} dropped since linking`}
        </AppText>
      )}
    </StepPage>
  );
};

export default gated('Tare', linkToAdjust, TareScale);
