const DisplayTab = (): null => null;

export default DisplayTab;
