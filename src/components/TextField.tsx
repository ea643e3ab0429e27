import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import type {Meaning} from '../core/forms';
import ActionButton from './ActionButton';
import AppText from './AppText';
import InputBox from './InputBox';
import Labelled from './Labelled';
import Row from './Row';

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
      <Row>
        {meanings.map(meaning => (
          <ActionButton
            key={meaning.text}
            kind="outline"
            label={meaning.label}
            onPress={() => input.onChangeText(meaning.text)}
          />
        ))}
      </Row>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 8},
  unit: {paddingRight: 14},
});

export default TextField;
