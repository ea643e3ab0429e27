const LotEdit = (): null => null;

export default LotEdit;
