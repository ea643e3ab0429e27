import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import Page from '../../components/Page';
import Segmented from '../../components/Segmented';
import {useAccount, useAccountState, useSettings} from '../../contexts';
import {TABLES} from '../../core/records/tables';
import AccountSection from '../account/AccountSection';
import {capitalised, optionsOf} from '../../components/options';
import {CATALOGS} from '../catalog/catalogs';
import BackupSection from './BackupSection';
import RecordingSection from './RecordingSection';
import SharingSection from './SharingSection';

const WEIGHT_OPTIONS = TABLES.settings.weightUnit.values.map(value => ({
  value,
  label: value,
}));
const AREA_OPTIONS = [
  {value: 'ac', label: 'Acres'},
  {value: 'ha', label: 'Hectares'},
] as const;

const SettingsTab = (): ReactElement => {
  const navigation = useNavigation();
  const account = useAccount();
  const email = useAccountState(state => state.user?.email);
  const settings = useSettings();
  return (
    <Page title="Settings" subtitle={email}>
      {(['equipment', 'fields', 'products'] as const).map(table => (
        <ListCard
          key={table}
          icon={CATALOGS[table].icon}
          title={capitalised(table)}
          onPress={() => navigation.navigate('CatalogList', {table})}
        />
      ))}
      <ListCard icon="weight" title="Weight unit">
        <Segmented
          label="Weight unit"
          options={WEIGHT_OPTIONS}
          value={settings.weightUnit}
          onChange={weightUnit => account.changeSettings({weightUnit})}
        />
      </ListCard>
      <ListCard icon="ruler" title="Area unit">
        <Segmented
          label="Area unit"
          options={AREA_OPTIONS}
          value={settings.areaUnit}
          onChange={areaUnit => account.changeSettings({areaUnit})}
        />
      </ListCard>
      <ListCard icon="theme-light-dark" title="Theme">
        <Segmented
          label="Theme"
          options={optionsOf(TABLES.settings.theme.values)}
          value={settings.theme}
          onChange={theme => account.changeSettings({theme})}
        />
      </ListCard>
      <SharingSection />
      <BackupSection />
      <RecordingSection />
      <AccountSection />
    </Page>
  );
};

export default SettingsTab;
