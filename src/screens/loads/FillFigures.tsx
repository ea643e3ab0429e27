import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Row from '../../components/Row';
import type {TankNames} from '../session/useSessionNames';
import {useFillFigures} from './useFillFigures';

const figure = (amount: string | null, words: string): ReactElement | false =>
  amount !== null && (
    <Box centered>
      <AppText variant={amount.length > 8 ? 'title' : 'figure'}>
        {amount}
      </AppText>
      <AppText variant="caption">{words}</AppText>
    </Box>
  );

/** For the person at the auger: each tank's room, and how much more will finish the field. */
const FillFigures = ({tanks}: {tanks: TankNames[]}): ReactElement => (
  <Row>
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
  </Row>
);

const styles = StyleSheet.create({card: {flexGrow: 1, gap: 2, padding: 6}});

export default FillFigures;
