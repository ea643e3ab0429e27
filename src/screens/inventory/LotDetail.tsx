const LotDetail = (): null => null;

export default LotDetail;
