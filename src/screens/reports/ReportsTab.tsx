const ReportsTab = (): null => null;

export default ReportsTab;
