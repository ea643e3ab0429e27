const SessionCorrection = (): null => null;

export default SessionCorrection;
