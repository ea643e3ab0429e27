import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTheme} from 'react-native-paper';
import {useFarm} from '../contexts';
import ApplyTab from './apply/ApplyTab';
import CatalogList from './catalog/CatalogList';
import EquipmentEdit from './catalog/EquipmentEdit';
import FieldEdit from './catalog/FieldEdit';
import ProductEdit from './catalog/ProductEdit';
import DeviceAdd from './display/DeviceAdd';
import DisplayTab from './display/DisplayTab';
import HarvestImport from './harvest/HarvestImport';
import InventoryTab from './inventory/InventoryTab';
import LotDetail from './inventory/LotDetail';
import LotEdit from './inventory/LotEdit';
import ReportsTab from './reports/ReportsTab';
import CalibrateScale from './scale/CalibrateScale';
import PairScale from './scale/PairScale';
import TareScale from './scale/TareScale';
import FinishSummary from './session/FinishSummary';
import SessionDetail from './session/SessionDetail';
import SessionSplit from './session/SessionSplit';
import SettingsTab from './settings/SettingsTab';
import SessionSetup from './setup/SessionSetup';
import type {StackParams, TabParams} from './routes';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();
const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const Tabs = (): ReactElement => {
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

/** Every screen behind the sign-in. */
const FarmNavigator = (): ReactElement => (
  <NavigationContainer
    theme={useTheme().dark ? DarkTheme : DefaultTheme}
    documentTitle={{enabled: false}}>
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="CatalogList" component={CatalogList} />
      <Stack.Screen name="EquipmentEdit" component={EquipmentEdit} />
      <Stack.Screen name="FieldEdit" component={FieldEdit} />
      <Stack.Screen name="ProductEdit" component={ProductEdit} />
      <Stack.Screen name="PairScale" component={PairScale} />
      <Stack.Screen name="TareScale" component={TareScale} />
      <Stack.Screen name="CalibrateScale" component={CalibrateScale} />
      <Stack.Screen name="SessionSetup" component={SessionSetup} />
      <Stack.Screen name="FinishSummary" component={FinishSummary} />
      <Stack.Screen name="SessionDetail" component={SessionDetail} />
      <Stack.Screen name="SessionSplit" component={SessionSplit} />
      <Stack.Screen name="LotDetail" component={LotDetail} />
      <Stack.Screen name="LotEdit" component={LotEdit} />
      <Stack.Screen name="HarvestImport" component={HarvestImport} />
      <Stack.Screen name="DeviceAdd" component={DeviceAdd} />
    </Stack.Navigator>
  </NavigationContainer>
);

export default FarmNavigator;
