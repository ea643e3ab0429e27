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
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from './AppText';
import {useLayer} from './DialogHost';
import Failures from './Failures';
import {GAP, RADIUS, useColors} from './theme';

interface Props {
  title: string;
  /** Android's back button. A tap outside does nothing, since a bump in the cab makes those. */
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** False when the children hold a list of their own. */
  scroll?: boolean;
  children?: ReactNode;
}

const Sheet = ({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: Props): ReactElement => {
  const {backdrop, surface} = useColors();
  const insets = useSafeAreaInsets();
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
    <>
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      {children}
    </>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.backdrop, {backgroundColor: backdrop}]}>
      <Failures>
        {failure => (
          <View
            style={[
              styles.dialog,
              {
                backgroundColor: surface,
                marginTop: insets.top + GAP,
                marginBottom: insets.bottom + GAP,
              },
            ]}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}>
                {body}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.shrink]}>{body}</View>
            )}
            <View style={styles.footer}>
              {failure}
              {footer}
            </View>
          </View>
        )}
      </Failures>
    </KeyboardAvoidingView>
  );
};

/** Render it only while it is wanted. */
const Dialog = (props: Props): null => {
  useLayer(<Sheet {...props} />);
  return null;
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {width: '88%', maxWidth: 440, flexShrink: 1, borderRadius: RADIUS},
  body: {gap: GAP, padding: 16, paddingTop: 20, paddingBottom: 8},
  shrink: {flexShrink: 1},
  footer: {gap: 8, padding: 16, paddingTop: 8},
});

export default Dialog;
