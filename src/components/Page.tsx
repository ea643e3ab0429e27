import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Failures from './Failures';
import PageHeader, {type HeaderProps} from './PageHeader';
import {GAP, MAX_PAGE_WIDTH, PAGE_MARGIN, useColors} from './theme';

interface Props extends HeaderProps {
  /** False for a page that lays out its own height, or holds a list. */
  scroll?: boolean;
  /** For a page that has two columns on a tablet. */
  wide?: boolean;
  /** Stays in place under the content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const GRADIENT_STYLE =
  Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** Every screen's frame. It spaces its children, and keeps them clear of the bars and the keyboard. */
const Page = ({
  scroll = true,
  wide,
  footer,
  contentStyle,
  children,
  ...header
}: Props): ReactElement => {
  const {pageFrom, pageTo, outline} = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line shows that what is cut off at the footer goes on under it.
  const footerEdge = contentHeight > viewHeight + GAP ? outline : 'transparent';
  const hasHeader = Object.values(header).some(part => part !== undefined);
  const content = [
    styles.content,
    hasHeader && styles.underHeader,
    contentStyle,
  ];
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: pageFrom,
          [GRADIENT_STYLE]: `linear-gradient(to bottom right, ${pageFrom}, ${pageTo})`,
        },
      ]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Failures>
          {failure => (
            <View
              style={[
                styles.column,
                wide && styles.wide,
                {
                  paddingTop: insets.top,
                  paddingLeft: insets.left,
                  paddingRight: insets.right,
                  paddingBottom: tabBarHeight ?? insets.bottom,
                },
              ]}>
              {hasHeader && <PageHeader {...header} />}
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  onLayout={event =>
                    setViewHeight(event.nativeEvent.layout.height)
                  }
                  onContentSizeChange={(_, height) => setContentHeight(height)}
                  contentContainerStyle={[styles.grow, content]}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    alignSelf: 'center',
  },
  wide: {maxWidth: 1100},
  content: {
    gap: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: GAP,
    paddingBottom: GAP,
  },
  underHeader: {paddingTop: 4},
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: 1,
    paddingTop: 7,
    paddingBottom: 10,
  },
});

export default Page;
