const HarvestImport = (): null => null;

export default HarvestImport;
