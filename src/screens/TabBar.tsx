import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import Box from '../components/Box';
import Card from '../components/Card';
import type {IconName} from '../components/glyphs';
import Icon from '../components/Icon';
import {CAB_TEXT_SCALE, MAX_PAGE_WIDTH} from '../components/theme';
import Touchable from '../components/Touchable';

const ICONS: Record<string, IconName> = {
  Apply: 'tractor-variant',
  Display: 'monitor-dashboard',
  Inventory: 'warehouse',
  Reports: 'chart-bar',
  Settings: 'cog',
};

const LIFT = 15;

/** Floats over the page, which keeps clear of the height that it reports. */
const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const tabs = state.routes.map(({key, name}, index) => {
    const active = index === state.index;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={name}
        aria-selected={active}
        onPress={() => navigation.navigate(name)}
        maxTextScale={CAB_TEXT_SCALE}
        style={styles.tab}>
        <Box disc={40} color={active ? 'tabDisc' : 'tabBar'}>
          <Icon name={ICONS[name]} color={active ? 'onTabDisc' : 'text'} />
        </Box>
        <AppText size={12} bold={active} numberOfLines={1}>
          {name}
        </AppText>
      </Touchable>
    );
  });
  return (
    <View
      onLayout={({nativeEvent}) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, {paddingBottom: Math.max(insets.bottom, LIFT)}]}>
      <Card role="tablist" row color="tabBar" style={styles.bar}>
        {tabs}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 0,
    alignItems: 'center',
  },
  bar: {width: '100%', maxWidth: MAX_PAGE_WIDTH, gap: 0, padding: 0},
  tab: {flex: 1, alignItems: 'center', paddingVertical: 4},
});

export default TabBar;
