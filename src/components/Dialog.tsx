import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from './AppText';
import Failures from './Failures';
import {GAP, RADIUS, useColors} from './theme';

interface Props {
  /** Or leave it out, and render the dialog only while it is wanted. */
  visible?: boolean;
  title: string;
  /** Android's back button. A tap outside does nothing, since a bump in the cab makes those. */
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

const Dialog = ({
  visible = true,
  title,
  onClose,
  footer,
  children,
}: Props): ReactElement | null => {
  const {backdrop, surface} = useColors();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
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
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}>
                <AppText variant="title" role="heading" centered>
                  {title}
                </AppText>
                {children}
              </ScrollView>
              <View style={styles.footer}>
                {failure}
                {footer}
              </View>
            </View>
          )}
        </Failures>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {width: '88%', maxWidth: 440, flexShrink: 1, borderRadius: RADIUS},
  body: {gap: GAP, padding: 16, paddingTop: 20, paddingBottom: 8},
  footer: {gap: 8, padding: 16, paddingTop: 8},
});

export default Dialog;
