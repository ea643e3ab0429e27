const ApplyTab = (): null => null;

export default ApplyTab;
