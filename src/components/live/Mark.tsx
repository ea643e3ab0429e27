import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../AppText';
import Box, {type BoxProps} from '../Box';
import type {IconName} from '../glyphs';
import Icon from '../Icon';
import type {ColorName} from '../theme';

export interface MarkLook {
  words: string;
  icon: IconName;
  /** Without one it is a warning, on amber. */
  ink?: ColorName;
}

/** A state in an icon and a word or two. */
const Mark = (props: MarkLook & BoxProps): ReactElement => {
  const {words, icon, ink, testID, ...box} = props;
  return (
    <Box {...box} row color={ink ? undefined : 'amberBand'} style={styles.mark}>
      <Icon name={icon} size={16} color={ink} />
      <AppText
        testID={testID}
        size={14}
        bold
        color={ink}
        numberOfLines={1}
        shrink>
        {words}
      </AppText>
    </Box>
  );
};

const styles = StyleSheet.create({
  mark: {gap: 3, maxWidth: '100%', paddingHorizontal: 4, borderRadius: 6},
});

export default Mark;
