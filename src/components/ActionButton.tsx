import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TARGET, TARGET, useLook} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

export interface ButtonProps extends Pick<ViewProps, 'style'> {
  label: string;
  onPress: Action;
  kind?: 'primary' | 'outline' | 'danger' | 'dangerOutline' | 'link';
  icon?: IconName;
  /** A promise from `onPress` shows this by itself. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Paper's Button will not do: it cuts its label to one line, which large text does not fit. */
const ActionButton = ({
  label,
  kind = 'primary',
  icon,
  busy,
  accessibilityLabel = label,
  ...button
}: ButtonProps): ReactElement => {
  const {colors, ink: plain = 'primary'} = useLook();
  const {ink, ...ground} = (
    {
      primary: {ink: 'onPrimary', color: 'primary', edge: 'primary'},
      danger: {ink: 'onStop', color: 'stop', edge: 'stop'},
      outline: {ink: plain, edge: plain},
      dangerOutline: {ink: 'error', edge: 'error'},
      link: {ink: plain},
    } as const
  )[kind];
  const link = kind === 'link';
  return (
    <Touchable
      {...button}
      {...ground}
      row
      centered
      aria-label={accessibilityLabel}
      disabled={button.disabled || busy}
      style={[styles.button, !link && styles.edged, button.style]}>
      {running => (
        <>
          {running || busy ? (
            <ActivityIndicator size={20} color={colors[ink]} />
          ) : (
            icon && <Icon name={icon} size={22} color={ink} />
          )}
          <AppText
            variant={link ? 'link' : 'strong'}
            size={link ? 16 : 17}
            color={ink}
            centered
            shrink>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {minHeight: TARGET, gap: 8, paddingHorizontal: 6, paddingVertical: 2},
  edged: {minHeight: CAB_TARGET, borderWidth: 2},
});

export default ActionButton;
