import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {Unit} from '../../core/units';
import {offerAmount} from './offerWords';

/** A dialog on a 360-wide phone holds this many characters at full size. */
const ROOMY_LENGTH = 10;

interface Props {
  kg: number;
  unit: Unit;
  caption: string;
}

const OfferAmount = ({kg, unit, caption}: Props): ReactElement => {
  const amount = offerAmount(kg, unit);
  return (
    <View>
      <AppText
        testID="offer-amount"
        variant="hero"
        centered
        maxFontSizeMultiplier={1}
        style={amount.length > ROOMY_LENGTH && styles.long}>
        {amount}
      </AppText>
      <AppText color="secondaryText" centered>
        {caption}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({long: {fontSize: 40}});

export default OfferAmount;
