import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useBox, type BoxProps} from './Box';
import {useAction, type Action} from './useAction';

interface Props extends Omit<BoxProps, 'children'> {
  onPress: Action;
  disabled?: boolean;
  /** A function is told whether the action is still running. */
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The box behind every control: it shows the press, ignores a bounce or a second press while busy, and reports a failure. */
const Touchable = ({
  onPress,
  disabled,
  children,
  ...box
}: Props): ReactElement => {
  const {press, busy} = useAction(onPress);
  const view = useBox({
    ...box,
    children: typeof children === 'function' ? children(busy) : children,
  });
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...view}
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [
        view.style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});

export default Touchable;
