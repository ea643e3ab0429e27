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
  title: string;
  /** Android's back button. A tap outside does nothing, since a bump in the cab makes those. */
  onClose: () => void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** False when the children hold a list of their own. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Render it only while it is wanted. */
const Dialog = ({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: Props): ReactElement => {
  const {backdrop, surface} = useColors();
  const insets = useSafeAreaInsets();
  const body = (
    <>
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      {children}
    </>
  );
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
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {width: '88%', maxWidth: 440, flexShrink: 1, borderRadius: RADIUS},
  body: {gap: GAP, padding: 16, paddingTop: 20, paddingBottom: 8},
  shrink: {flexShrink: 1},
  footer: {gap: 8, padding: 16, paddingTop: 8},
});

export default Dialog;
