import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useTheme} from 'react-native-paper';
import type {Meaning} from '../core/forms';
import AppText from './AppText';
import Box from './Box';
import Buttons from './Buttons';
import Labelled, {type Labels} from './Labelled';
import {CAB_TARGET, useColors} from './theme';

export interface FieldProps extends TextInputProps, Labels {
  onChangeText: (text: string) => void;
  /** Makes it a field for a number. */
  unit?: string;
  /** Offered as buttons when the text can be read two ways. */
  meanings?: Meaning[];
  /** A control inside the box. */
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

const FOR_NUMBERS: TextInputProps = {
  inputMode: 'decimal',
  returnKeyType: 'done',
  selectTextOnFocus: true,
};

const TextField = (props: FieldProps): ReactElement => {
  const {label, bare, hint, error, unit, meanings, right, ...input} = props;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // In a dialog `value` arrives a render after the keystroke, and a phone would put the old text back meanwhile.
  const [typed, setTyped] = useState<{text: string; over?: string}>();
  if (typed && typed.over !== input.value) {
    setTyped(undefined);
  }
  const edge = focused ? 'primary' : 'outline';
  return (
    <Box gap={8}>
      <Labelled {...{label, bare, hint, error}}>
        <Box
          row
          color="surface"
          edge={error ? 'error' : edge}
          style={[styles.box, (focused || !!error) && styles.marked]}>
          <TextInput
            aria-label={label}
            accessibilityHint={unit}
            // Names, codes and addresses are in no dictionary. Only notes are prose.
            autoCorrect={!!input.multiline}
            placeholderTextColor={colors.secondaryText}
            keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
            {...(unit !== undefined && FOR_NUMBERS)}
            {...input}
            value={typed?.text ?? input.value}
            onChangeText={text => {
              setTyped({text, over: input.value});
              input.onChangeText(text);
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              styles.input,
              input.multiline && styles.tall,
              {color: colors.text},
              input.style,
            ]}
          />
          {!!unit && (
            <AppText color="secondaryText" style={styles.unit}>
              {unit}
            </AppText>
          )}
          {right}
        </Box>
      </Labelled>
      {meanings && (
        <Buttons
          of={meanings.map(meaning => ({
            kind: 'outline',
            label: meaning.label,
            onPress: () => input.onChangeText(meaning.text),
          }))}
        />
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  box: {borderRadius: 15, padding: 1},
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
  unit: {paddingRight: 14},
});

export default TextField;
