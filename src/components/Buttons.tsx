import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import ActionButton, {type ButtonProps} from './ActionButton';

/** A button that is not wanted can be left in its place as false. */
export type ButtonList = (ButtonProps | false | null | undefined)[];

interface Props extends Pick<ViewProps, 'style'> {
  of: ButtonList;
  /** For those that name none of their own. */
  kind?: ButtonProps['kind'];
}

/** Buttons side by side at equal widths, on more lines if they must be. */
const Buttons = ({of, kind, style}: Props): ReactElement => (
  <View style={[styles.buttons, style]}>
    {of.map(
      (button, index) =>
        button && (
          <ActionButton
            key={index}
            kind={kind}
            {...button}
            style={[styles.button, button.style]}
          />
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, flexBasis: 120},
});

export default Buttons;
