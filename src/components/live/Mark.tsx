import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {IconName} from '../glyphs';
import Icon from '../Icon';
import {useColors, type ColorName} from '../theme';
import CabText from './CabText';

export interface MarkLook {
  words: string;
  icon: IconName;
  /** The amber ink brings the amber ground with it. */
  ink: ColorName;
}

/** A state in an icon and a word or two. */
const Mark = ({
  words,
  icon,
  ink,
  testID,
  style,
  ...view
}: MarkLook & ViewProps): ReactElement => {
  const colors = useColors();
  return (
    <View
      {...view}
      style={[
        styles.mark,
        ink === 'onAmberBand' && {backgroundColor: colors.amberBand},
        style,
      ]}>
      <Icon name={icon} size={16} color={colors[ink]} />
      <CabText
        testID={testID}
        variant="caption"
        color={ink}
        numberOfLines={1}
        style={styles.words}>
        {words}
      </CabText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: 6,
  },
  words: {flexShrink: 1, fontWeight: 'bold'},
});

export default Mark;
