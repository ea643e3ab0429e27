import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CatalogTable} from '../database/catalog';

export type TabParams = {
  Apply: undefined;
  Display: undefined;
  Inventory: undefined;
  /** Opens on this season, with no other filter. */
  Reports: {season: number} | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CatalogList: {table: CatalogTable};
  EquipmentEdit: {id?: string};
  FieldEdit: {id?: string};
  ProductEdit: {id?: string};
  PairScale: {equipmentId: string};
  TareScale: {equipmentId: string};
  CalibrateScale: {equipmentId: string};
  /** With `after`, the session carries on from a saved one, and only `change` is asked. `splitting` asks for the open session's second field. */
  SessionSetup: {
    after?: {sessionId: string; change: 'field' | 'product'};
    splitting?: true;
  };
  FinishSummary: undefined;
  SessionDetail: {id: string};
  SessionSplit: {id: string};
  LotDetail: {id: string};
  LotEdit: {id?: string; productId?: string};
  HarvestImport: undefined;
  DeviceAdd: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
