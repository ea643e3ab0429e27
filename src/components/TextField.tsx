import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from 'react-native-paper';
import type {Meaning} from '../core/forms';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Labelled from './Labelled';
import Row from './Row';
import {CAB_TARGET, type AppTheme} from './theme';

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
  style,
  ...input
}: FieldProps): ReactElement => {
  const {colors, dark} = useTheme<AppTheme>();
  const [focused, setFocused] = useState(false);
  const edge = focused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <Labelled label={label} hint={hint} error={error}>
        <View
          style={[
            styles.box,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.error : edge,
            },
            (focused || !!error) && styles.marked,
          ]}>
          <TextInput
            aria-label={label}
            accessibilityHint={unit}
            placeholderTextColor={colors.secondaryText}
            keyboardAppearance={dark ? 'dark' : 'light'}
            {...input}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              styles.input,
              input.multiline && styles.tall,
              {color: colors.text},
              style,
            ]}
          />
          {!!unit && (
            <AppText color="secondaryText" style={styles.unit}>
              {unit}
            </AppText>
          )}
          {right}
        </View>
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
};

const styles = StyleSheet.create({
  field: {gap: 8},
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
  unit: {paddingRight: 14},
});

export default TextField;
