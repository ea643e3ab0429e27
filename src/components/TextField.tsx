import type {ReactElement, ReactNode, Ref} from 'react';
import {
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import type {Meaning} from '../core/forms';
import ActionButton from './ActionButton';
import AppText from './AppText';
import InputBox from './InputBox';
import Labelled from './Labelled';

export interface FieldProps extends TextInputProps {
  label: string;
  onChangeText: (text: string) => void;
  unit?: string;
  hint?: string;
  error?: string;
  /** Offered as buttons when the text can be read two ways. */
  meanings?: Meaning[];
  /** A control inside the box. */
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

const TextField = ({
  label,
  unit,
  hint,
  error,
  meanings,
  right,
  ...input
}: FieldProps): ReactElement => (
  <View style={styles.field}>
    <Labelled label={label} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={unit}
        invalid={!!error}
        {...input}>
        {!!unit && (
          <AppText color="secondaryText" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {right}
      </InputBox>
    </Labelled>
    {meanings && (
      <View style={styles.meanings}>
        {meanings.map(meaning => (
          <ActionButton
            key={meaning.text}
            kind="outline"
            style={styles.meaning}
            label={meaning.label}
            onPress={() => input.onChangeText(meaning.text)}
          />
        ))}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 8},
  meanings: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  meaning: {flexGrow: 1, flexBasis: 120},
  unit: {paddingRight: 14},
});

export default TextField;
