import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import FloatingTabBar from '../components/FloatingTabBar';
import type {IconName} from '../components/glyphs';
import {useFarm} from '../contexts';
import ApplyTab from './apply/ApplyTab';
import DisplayTab from './display/DisplayTab';
import InventoryTab from './inventory/InventoryTab';
import ReportsTab from './reports/ReportsTab';
import type {TabParams} from './routes';
import SettingsTab from './settings/SettingsTab';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Apply: 'tractor-variant',
  Display: 'monitor-dashboard',
  Inventory: 'warehouse',
  Reports: 'chart-bar',
  Settings: 'cog',
};

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <FloatingTabBar {...props} icons={ICONS} />
);

const TabNavigator = (): ReactElement => {
  const {backup} = useFarm();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      // Another phone may have changed what the tab shows.
      screenListeners={{focus: () => backup.resume()}}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Apply" component={ApplyTab} />
      <Tab.Screen name="Display" component={DisplayTab} />
      <Tab.Screen name="Inventory" component={InventoryTab} />
      <Tab.Screen name="Reports" component={ReportsTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
