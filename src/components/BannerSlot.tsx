import {
  Children,
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Place {
  rank: number;
  shown: boolean;
  tight: boolean;
  setWaiting: (change: (ranks: number[]) => number[]) => void;
}

const PlaceContext = createContext<Place | null>(null);

/** How a banner is to be drawn. Outside a slot it is always shown, at full size. */
export function useBannerPlace(): Pick<Place, 'shown' | 'tight'> {
  const place = useContext(PlaceContext);
  const {rank = 0, setWaiting} = place ?? {};
  useLayoutEffect(() => {
    setWaiting?.(ranks => [...ranks, rank]);
    return () => setWaiting?.(ranks => ranks.filter(each => each !== rank));
  }, [rank, setWaiting]);
  return place ?? {shown: true, tight: false};
}

interface Props {
  /** For a small screen: a banner's actions stand beside its title, in place of its icon and message. */
  tight: boolean;
  /** Told whether any banner is up. */
  onChange: (up: boolean) => void;
  /** Most urgent first. Each draws one Banner, or none. */
  children: ReactNode;
}

/** Shows one banner at a time. */
const BannerSlot = ({tight, onChange, children}: Props): ReactElement => {
  const [waiting, setWaiting] = useState<number[]>([]);
  const up = waiting.length > 0;
  useLayoutEffect(() => onChange(up), [onChange, up]);
  const first = Math.min(...waiting);
  return (
    <>
      {Children.map(children, (child, rank) => (
        <PlaceContext value={{rank, shown: rank === first, tight, setWaiting}}>
          {child}
        </PlaceContext>
      ))}
    </>
  );
};

export default BannerSlot;
