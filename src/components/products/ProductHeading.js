import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import DetailLine from '../DetailLine';
import ListRow from '../ListRow';
import ProductThumbnail from '../ProductThumbnail';

/** A ListRow that identifies `product`. A narrow screen omits an optional thumbnail. */
export default function ProductHeading({
  product,
  isThumbnailOptional = false,
  ...rowProps
}) {
  const { formatSize } = useFormat();
  const { isNarrow } = useLayout();
  const hasThumbnail = !(isNarrow && isThumbnailOptional);
  return (
    <ListRow
      leading={hasThumbnail && <ProductThumbnail product={product} />}
      title={product.name}
      subtitle={<DetailLine parts={[formatSize(product), product.sku]} />}
      {...rowProps}
    />
  );
}
