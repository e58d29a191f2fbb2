import ProductDetailScreen from '../../screens/products/ProductDetailScreen';
import ProductFormScreen from '../../screens/products/ProductFormScreen';
import ProductsScreen from '../../screens/products/ProductsScreen';

export const productsRoutes = [
  { name: 'Products', component: ProductsScreen },
  { name: 'ProductDetail', component: ProductDetailScreen },
  { name: 'ProductForm', component: ProductFormScreen },
];
