const PairScale = (): null => null;

export default PairScale;
