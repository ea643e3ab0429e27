import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAction, type Action} from './useAction';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  /** A function is told whether the action is still running. */
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of every control: it shows the press, ignores a bounce or a second press while busy, and reports a failure. */
const Touchable = ({
  onPress,
  style,
  children,
  disabled,
  ...rest
}: Props): ReactElement => {
  const {press, busy} = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});

export default Touchable;
