import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';

/** A ListRow that identifies `product`. */
export default function ProductHeading({ product, ...rowProps }) {
  const { formatSize } = useFormat();
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={joinDetails([formatSize(product), product.sku])}
      {...rowProps}
    />
  );
}
