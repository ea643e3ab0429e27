import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from './AppText';
import Box from './Box';
import Buttons, {type ButtonList} from './Buttons';
import {useLayer} from './DialogHost';
import Failures from './Failures';
import {GAP, useColors} from './theme';

export interface DialogProps {
  title: string;
  message?: string;
  /** Android's back button. A tap outside does nothing, since a bump in the cab makes those. */
  onClose: () => void;
  /** These stay in view while the rest scrolls. */
  buttons?: ButtonList;
  /** False when the children hold a list of their own. */
  scroll?: boolean;
  children?: ReactNode;
}

const Sheet = (props: DialogProps): ReactElement => {
  const {title, message, onClose, buttons, scroll = true} = props;
  const {top, bottom} = useSafeAreaInsets();
  const margins = {marginTop: top + GAP, marginBottom: bottom + GAP};
  const close = useEffectEvent(onClose);
  // The newest listener is asked first, so the back button closes the topmost dialog.
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  const body = (
    <Box style={styles.body}>
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      {!!message && <AppText centered>{message}</AppText>}
      {props.children}
    </Box>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.backdrop, {backgroundColor: useColors().backdrop}]}>
      <Failures>
        {failure => (
          <Box color="surface" style={[styles.dialog, margins]}>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled">
                {body}
              </ScrollView>
            ) : (
              body
            )}
            <Box style={styles.footer}>
              {failure}
              {buttons && <Buttons of={buttons} />}
            </Box>
          </Box>
        )}
      </Failures>
    </KeyboardAvoidingView>
  );
};

export function useDialog(props: DialogProps | null): null {
  useLayer(props && <Sheet {...props} />);
  return null;
}

/** Render it only while it is wanted. */
const Dialog = (props: DialogProps): null => useDialog(props);

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {width: '88%', maxWidth: 440, flexShrink: 1},
  body: {flexShrink: 1, gap: GAP, padding: 16, paddingBottom: 8},
  footer: {gap: 8, padding: 16, paddingTop: 8},
});

export default Dialog;
