const ProductEdit = (): null => null;

export default ProductEdit;
