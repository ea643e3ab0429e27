import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Buttons from '../../components/Buttons';
import Card from '../../components/Card';
import {useConfirm} from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import {useFarm} from '../../contexts';
import {MAX_TRACE_MB} from '../../tasks/trace/Tracer';

const RecordingSection = (): ReactElement => {
  const {tracer} = useFarm();
  const {on, bytes, full, failure} = useStore(tracer.store);
  const confirm = useConfirm();
  const askToDelete = (): void =>
    confirm({
      danger: true,
      title: 'Delete the recording?',
      message: 'Your fields and totals are not touched.',
      confirmLabel: 'Delete',
      onConfirm: () => tracer.erase(),
    });
  const size = full
    ? 'It is full, and has stopped. Share it, then delete it.'
    : `${Math.max(0.1, bytes / 1e6).toFixed(1)} of ${MAX_TRACE_MB} MB used.`;
  return (
    <Card>
      <SwitchRow
        label="Save a recording"
        icon="waves"
        on={on}
        onPress={() => tracer.switchTo(!on)}
      />
      <AppText variant="caption">
        {`Keeps what one machine's scale sends and what you tap, so that a wrong total can be traced. It holds your positions, and stays on this phone until you share it. ${bytes ? size : ''}`}
      </AppText>
      {!!failure && (
        <Banner
          tone="error"
          title="The recording could not be saved"
          message={failure}
        />
      )}
      {bytes > 0 && (
        <Buttons
          of={[
            {
              kind: 'outline',
              label: 'Delete',
              accessibilityLabel: 'Delete the recording',
              onPress: askToDelete,
            },
            {
              label: 'Share',
              accessibilityLabel: 'Share the recording',
              onPress: () => tracer.share(),
            },
          ]}
        />
      )}
    </Card>
  );
};

export default RecordingSection;
