import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Failures from './Failures';
import PageHeader, {type HeaderProps} from './PageHeader';
import Pending, {type PendingQuery} from './Pending';
import {GAP, MAX_PAGE_WIDTH, PAGE_MARGIN, useColors} from './theme';

export interface PageProps extends HeaderProps {
  /** A query that has not brought its data yet. It is shown in place of the children. */
  pending?: PendingQuery;
  /** False for a page that lays out its own height, or holds a list. */
  scroll?: boolean;
  /** For a page that has two columns on a tablet. */
  wide?: boolean;
  /** Stays in place under the content. */
  footer?: ReactNode;
  contentStyle?: ViewProps['style'];
  children?: ReactNode;
}

const GRADIENT_STYLE =
  Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** Every screen's frame. It spaces its children, and keeps them clear of the bars and the keyboard. */
const Page = (props: PageProps): ReactElement => {
  const {pending, scroll = true, wide, footer, contentStyle} = props;
  const {pageFrom, pageTo, outline} = useColors();
  const gradient = {
    backgroundColor: pageFrom,
    [GRADIENT_STYLE]: `linear-gradient(to bottom right, ${pageFrom}, ${pageTo})`,
  };
  const insets = useSafeAreaInsets();
  const clearOfBars = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: useContext(BottomTabBarHeightContext) ?? insets.bottom,
  };
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line shows that what is cut off at the footer goes on under it.
  const footerEdge = contentHeight > viewHeight + GAP ? outline : 'transparent';
  const headed = !!(props.title || props.onBack || props.onClose);
  const content = [styles.content, headed && styles.headed, contentStyle];
  const children = pending ? <Pending query={pending} /> : props.children;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, gradient]}>
      <Failures>
        {failure => (
          <View style={[styles.column, wide && styles.wide, clearOfBars]}>
            {headed && <PageHeader {...props} />}
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                onLayout={event =>
                  setViewHeight(event.nativeEvent.layout.height)
                }
                onContentSizeChange={(_, height) => setContentHeight(height)}
                contentContainerStyle={content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, content]}>{children}</View>
            )}
            {!!(failure || footer) && (
              <View style={[styles.footer, {borderColor: footerEdge}]}>
                {failure}
                {footer}
              </View>
            )}
          </View>
        )}
      </Failures>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
  },
  wide: {maxWidth: 1100},
  content: {flexGrow: 1, gap: GAP, padding: PAGE_MARGIN, paddingVertical: GAP},
  headed: {paddingTop: 4},
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: 1,
    paddingTop: 7,
    paddingBottom: 10,
  },
});

export default Page;
