const CalibrateScale = (): null => null;

export default CalibrateScale;
