import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import type {TankNames} from '../session/useSessionNames';
import {useRecording} from './useRecording';

/** For two tanks of one product, which should drain alike. */
const UnevenBanner = ({tanks}: {tanks: TankNames[]}): ReactElement | null => {
  const title = useRecording(({view}) => {
    const uneven = view.products[0].estimate?.uneven;
    return (
      uneven &&
      `${tanks[1 - uneven.fasterTank].label} gives only ${Math.round(100 - 100 * uneven.share)}% of the flow. Check for a blockage.`
    );
  });
  return title ? (
    <Banner tone="warning" icon="scale-balance" title={title} />
  ) : null;
};

export default UnevenBanner;
