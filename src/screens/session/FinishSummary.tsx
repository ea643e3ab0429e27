const FinishSummary = (): null => null;

export default FinishSummary;
