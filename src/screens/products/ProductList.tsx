const ProductList = (): null => null;

export default ProductList;
