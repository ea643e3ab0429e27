const EquipmentList = (): null => null;

export default EquipmentList;
