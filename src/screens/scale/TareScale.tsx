const TareScale = (): null => null;

export default TareScale;
