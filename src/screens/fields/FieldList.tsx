const FieldList = (): null => null;

export default FieldList;
