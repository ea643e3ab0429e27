import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import type {TankNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';

/** For two tanks of one product. Some machines draw on one at a time, so it can be dismissed until they drain alike. */
const UnevenBanner = ({tanks}: {tanks: TankNames[]}): ReactElement | null => {
  const applying = useRecording(({view}) => view.session.state === 'applying');
  const title = useRecording(({view}) => {
    const uneven = view.products[0].estimate?.uneven;
    return (
      uneven &&
      `${tanks[1 - uneven.fasterTank].label}: ${Math.round(100 - 100 * uneven.share)}% of the flow. Empty or blocked?`
    );
  });
  const [dismissed, setDismissed] = useState(false);
  if (dismissed && !title) {
    setDismissed(false);
  }
  return title && applying && !dismissed ? (
    <Banner
      tone="warning"
      icon="scale-balance"
      title={title}
      onDismiss={() => setDismissed(true)}
    />
  ) : null;
};

export default UnevenBanner;
