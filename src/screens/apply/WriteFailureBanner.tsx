import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useRecording} from './useRecording';

const WriteFailureBanner = (): ReactElement | null => {
  const failure = useRecording(status => status.writeFailure);
  return failure === null ? null : (
    <Banner
      tone="error"
      title="Not saved on this phone yet"
      message={`${failure} Weighing goes on, and saving is tried again each second. Keep the app open.`}
    />
  );
};

export default WriteFailureBanner;
