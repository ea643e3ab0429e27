import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CAB_TARGET, type AppTheme} from './theme';

interface Props extends TextInputProps {
  invalid?: boolean;
  /** Shown inside the box, after the text. */
  children?: ReactNode;
}

const InputBox = ({
  invalid,
  children,
  style,
  value,
  onChangeText,
  ...input
}: Props): ReactElement => {
  const {colors, dark} = useTheme<AppTheme>();
  const [focused, setFocused] = useState(false);
  // In a dialog `value` arrives a render after the keystroke, and a phone would put the old text back meanwhile.
  const [typed, setTyped] = useState<{text: string; over?: string}>();
  if (typed && typed.over !== value) {
    setTyped(undefined);
  }
  const edge = focused ? colors.primary : colors.outline;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: invalid ? colors.error : edge,
        },
        (focused || invalid) && styles.marked,
      ]}>
      <TextInput
        // Names, codes and addresses are in no dictionary. Only notes are prose.
        autoCorrect={!!input.multiline}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        value={typed?.text ?? value}
        onChangeText={text => {
          setTyped({text, over: value});
          onChangeText?.(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.tall,
          {color: colors.text},
          style,
        ]}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 15,
    borderWidth: 1,
    padding: 1,
  },
  marked: {borderWidth: 2, padding: 0},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CAB_TARGET - 4,
    paddingHorizontal: 14,
    fontSize: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: {minHeight: 96, paddingVertical: 12, textAlignVertical: 'top'},
});

export default InputBox;
