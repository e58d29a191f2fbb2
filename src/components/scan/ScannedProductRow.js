import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';

export default function ScannedProductRow({ product, trailing }) {
  const { formatSize } = useFormat();
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={joinDetails([formatSize(product), product.sku])}
      trailing={trailing}
      minTextWidth={136}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
