import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
import Labelled, {type Labels} from './Labelled';
import type {OptionsProps} from './options';
import Picker from './Picker';
import {TARGET} from './theme';
import Touchable from './Touchable';

interface Props<Value> extends OptionsProps<Value>, Labels {
  /** Segments suit two to four options, chips a few more, and a list any number. */
  kind?: 'segments' | 'chips' | 'list';
}

/** Paper's segments and chips will not do: they cut a label to one line, and are too low for a glove. */
const Choice = <Value,>(props: Props<Value>): ReactElement => {
  const {kind = 'segments', label, options, value, onChange} = props;
  const chips = kind === 'chips';
  const ground = chips ? 'surface' : 'trough';
  const chipWidth = options.length > 4 ? '30%' : '45%';
  return (
    <Labelled {...props}>
      {kind === 'list' ? (
        <Picker {...props} />
      ) : (
        <Box
          role="radiogroup"
          aria-label={label}
          color={chips ? undefined : ground}
          style={[styles.options, chips && styles.chips]}>
          {options.map((option, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              color={option.value === value ? 'primary' : ground}
              edge={chips ? 'outline' : undefined}
              centered
              style={[styles.option, chips && {flexBasis: chipWidth}]}>
              <AppText bold size={15} centered numberOfLines={2}>
                {option.label}
              </AppText>
            </Touchable>
          ))}
        </Box>
      )}
    </Labelled>
  );
};

const styles = StyleSheet.create({
  options: {flexDirection: 'row'},
  chips: {flexWrap: 'wrap', gap: 8},
  option: {flexGrow: 1, flexBasis: 0, minHeight: TARGET, padding: 4},
});

export default Choice;
