const FieldEdit = (): null => null;

export default FieldEdit;
