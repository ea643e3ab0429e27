const InventoryTab = (): null => null;

export default InventoryTab;
