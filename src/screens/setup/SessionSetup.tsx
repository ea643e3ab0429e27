const SessionSetup = (): null => null;

export default SessionSetup;
