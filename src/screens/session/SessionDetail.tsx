const SessionDetail = (): null => null;

export default SessionDetail;
