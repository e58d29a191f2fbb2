import ProductDetail from '../../components/products/ProductDetail';

export default function ProductDetailScreen({ route }) {
  return <ProductDetail productId={route.params.productId} />;
}
