import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import CabText from '../../components/live/CabText';
import {CARD_GAP} from '../../components/live/cardLayout';
import type {TankNames} from '../session/useSessionNames';
import {useFillFigures} from './useFillFigures';

/** For the person at the auger: each tank's room, and how much more will finish the field. */
const FillFigures = ({tanks}: {tanks: TankNames[]}): ReactElement => (
  <View style={styles.columns}>
    {useFillFigures(tanks).map(
      ({room, toFinish, finishWords}, index) =>
        (room || toFinish) && (
          <Card
            key={index}
            accessible
            testID={`fill-figures-${index}`}
            style={styles.card}>
            {tanks.length > 1 && (
              <CabText variant="strong" centered numberOfLines={1}>
                {tanks[index].label}
              </CabText>
            )}
            {[
              [room, 'room'],
              [toFinish, finishWords],
            ].map(
              ([amount, words]) =>
                amount && (
                  <View key={words}>
                    <CabText
                      variant={amount.length > 8 ? 'title' : 'figure'}
                      centered
                      maxFontSizeMultiplier={1}>
                      {amount}
                    </CabText>
                    <CabText
                      variant="caption"
                      centered
                      maxFontSizeMultiplier={1}>
                      {words}
                    </CabText>
                  </View>
                ),
            )}
          </Card>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: CARD_GAP},
  card: {flex: 1, minWidth: 0, gap: 2, padding: 6},
});

export default FillFigures;
