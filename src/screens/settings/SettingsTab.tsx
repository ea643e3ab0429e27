const SettingsTab = (): null => null;

export default SettingsTab;
