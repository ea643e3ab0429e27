import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import type {Unit} from '../../core/units';
import {offerAmount} from './offerWords';

/** A dialog on a 360-wide phone holds this many characters at full size. */
const ROOMY_LENGTH = 10;

const OfferAmount = ({kg, unit}: {kg: number; unit: Unit}): ReactElement => {
  const amount = offerAmount(kg, unit);
  return (
    <AppText
      testID="offer-amount"
      variant="hero"
      centered
      maxFontSizeMultiplier={1}
      style={amount.length > ROOMY_LENGTH && styles.long}>
      {amount}
    </AppText>
  );
};

const styles = StyleSheet.create({long: {fontSize: 40}});

export default OfferAmount;
