import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type {TankNames} from '../session/useSessionNames';
import {useFillFigures} from './useFillFigures';

const figure = (amount: string | null, words: string): ReactElement | false =>
  amount !== null && (
    <>
      <AppText centered variant={amount.length > 8 ? 'title' : 'figure'}>
        {amount}
      </AppText>
      <AppText centered variant="caption">
        {words}
      </AppText>
    </>
  );

/** For the person at the auger: each tank's room, and how much more will finish the field. */
const FillFigures = ({tanks}: {tanks: TankNames[]}): ReactElement => (
  <View style={styles.row}>
    {useFillFigures(tanks).map(
      ({room, toFinish, shared}, index) =>
        (room || toFinish) && (
          <Card
            key={index}
            accessible
            testID={`fill-figures-${index}`}
            maxTextScale={1}
            style={styles.card}>
            {tanks.length > 1 && (
              <AppText variant="strong" centered numberOfLines={1}>
                {tanks[index].label}
              </AppText>
            )}
            {figure(room, 'room')}
            {figure(toFinish, shared ? 'to finish, in all' : 'more to finish')}
          </Card>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  card: {flex: 1, gap: 2, padding: 6},
});

export default FillFigures;
