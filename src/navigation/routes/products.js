import ProductDetailScreen from '../../screens/products/ProductDetailScreen';
import ProductsScreen from '../../screens/products/ProductsScreen';

export const productsRoutes = [
  { name: 'Products', component: ProductsScreen },
  { name: 'ProductDetail', component: ProductDetailScreen },
];
