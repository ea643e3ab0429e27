import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Choice from '../../components/Choice';
import ListCard from '../../components/ListCard';
import {capitalised, optionsOf} from '../../components/options';
import Page from '../../components/Page';
import {useAccount, useAccountState, useSettings} from '../../contexts';
import {TABLES} from '../../core/records/tables';
import AccountSection from '../account/AccountSection';
import {CATALOGS} from '../catalog/catalogs';
import BackupSection from './BackupSection';
import RecordingSection from './RecordingSection';
import SharingSection from './SharingSection';

const {weightUnit, theme} = TABLES.settings;
const WEIGHT_UNITS = weightUnit.values.map(value => ({value, label: value}));
const AREA_UNITS = [
  {value: 'ac', label: 'Acres'},
  {value: 'ha', label: 'Hectares'},
];
const PREFERENCES = [
  ['weightUnit', 'Weight unit', 'weight', WEIGHT_UNITS],
  ['areaUnit', 'Area unit', 'ruler', AREA_UNITS],
  ['theme', 'Theme', 'theme-light-dark', optionsOf(theme.values)],
] as const;

const SettingsTab = (): ReactElement => {
  const navigation = useNavigation();
  const account = useAccount();
  const settings = useSettings();
  return (
    <Page title="Settings" subtitle={useAccountState(state => state.email)}>
      {(['equipment', 'fields', 'products'] as const).map(table => (
        <ListCard
          key={table}
          icon={CATALOGS[table].icon}
          title={capitalised(table)}
          onPress={() => navigation.navigate('CatalogList', {table})}
        />
      ))}
      {PREFERENCES.map(([name, label, icon, options]) => (
        <ListCard key={name} icon={icon} title={label}>
          <Choice<string>
            bare
            label={label}
            options={options}
            value={settings[name]}
            onChange={value => account.changeSettings({[name]: value})}
          />
        </ListCard>
      ))}
      <SharingSection />
      <BackupSection />
      <RecordingSection />
      <AccountSection />
    </Page>
  );
};

export default SettingsTab;
