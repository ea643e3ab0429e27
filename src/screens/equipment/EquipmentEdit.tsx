const EquipmentEdit = (): null => null;

export default EquipmentEdit;
