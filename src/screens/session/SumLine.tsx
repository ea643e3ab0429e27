import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import type {IconName} from '../../components/glyphs';
import Icon from '../../components/Icon';
import {TARGET} from '../../components/theme';
import Touchable from '../../components/Touchable';

interface Props {
  label: string;
  amount?: string;
  details?: (string | false | undefined)[];
  variant?: 'body' | 'strong' | 'heading';
  /** What `onPress` does, to be read out. */
  action?: string;
  icon?: IconName;
  onPress?: false | (() => void);
}

const SumLine = (props: Props): ReactElement => {
  const {label, amount, details = [], variant, action, onPress} = props;
  const line = (
    <Box row gap={8} style={onPress && styles.target}>
      <Box fill style={styles.words}>
        <Box row gap={6}>
          <AppText variant={variant} shrink>
            {label}
          </AppText>
          {onPress && <Icon name={props.icon ?? 'pencil'} size={18} />}
        </Box>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="caption">
            {detail}
          </AppText>
        ))}
      </Box>
      <AppText variant={variant}>{amount}</AppText>
    </Box>
  );
  return onPress ? (
    <Touchable aria-label={`${action}, ${amount ?? label}`} onPress={onPress}>
      {line}
    </Touchable>
  ) : (
    line
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TARGET},
  words: {paddingVertical: 4},
});

export default SumLine;
