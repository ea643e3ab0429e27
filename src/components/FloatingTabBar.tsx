import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {MAX_PAGE_WIDTH, RADIUS, SHADOW, useColors} from './theme';
import Touchable from './Touchable';

interface Props extends BottomTabBarProps {
  icons: Record<string, IconName>;
}

const LIFT = 15;

const FloatingTabBar = ({
  state,
  navigation,
  insets,
  icons,
}: Props): ReactElement => {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({nativeEvent}) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, {paddingBottom: Math.max(insets.bottom, LIFT)}]}>
      <View
        role="tablist"
        style={[styles.bar, {backgroundColor: colors.tabBar}]}>
        {state.routes.map(({key, name}, index) => {
          const active = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View
                style={[
                  styles.disc,
                  active && {backgroundColor: colors.tabDisc},
                ]}>
                <Icon
                  name={icons[name]}
                  color={active ? colors.onTabDisc : colors.text}
                />
              </View>
              <AppText
                variant={active ? 'strong' : 'body'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: 10,
  },
  bar: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    flexDirection: 'row',
    borderRadius: RADIUS,
    boxShadow: SHADOW,
  },
  tab: {flex: 1, alignItems: 'center', paddingVertical: 4},
  // Without the clip, Android squares a disc whose colour arrives after its first paint.
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {fontSize: 12},
});

export default FloatingTabBar;
