import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm, useFocusedStore, useSettings} from '../../contexts';
import {formatWeight} from '../../core/units';

/** What the scale shows with no field open that should not wait for one. */
const IdleBanners = ({tankLabels}: {tankLabels: string[]}): ReactElement => {
  const {recorder} = useFarm();
  const units = useSettings();
  const idle = useFocusedStore(recorder.store, state => state.idle);
  useFocusEffect(useCallback(() => recorder.onScreen(), [recorder]));
  const show = (kg: number): string =>
    formatWeight(Math.abs(kg), units, null).text;
  const fallenKg = idle?.fallenKg.reduce((sum, kg) => sum + kg, 0);
  const jumps = idle?.offers ?? [];
  return (
    <>
      {!!fallenKg && (
        <Banner
          tone="warning"
          icon="trending-down"
          title="Weight is falling. Start a field"
          message={`${show(fallenKg)} so far. It will count for the field that you start.`}
        />
      )}
      {jumps.length > 0 && (
        <Banner
          tone="warning"
          title="The scale restarted with another weight"
          message={`${jumps.map(({tankIndex, kg}) => `${tankLabels[tankIndex]} reads ${show(kg)} ${kg > 0 ? 'more' : 'less'}`).join(', ')}.`}
          actions={[
            {
              label: 'The zero moved',
              onPress: () =>
                Promise.all(
                  jumps.map(({tankIndex, id}) =>
                    recorder.declineOffer(tankIndex, id, 'zeroMoved'),
                  ),
                ),
            },
          ]}
        />
      )}
    </>
  );
};

export default IdleBanners;
