import { StyleSheet } from 'react-native';

import ProductHeading from '../products/ProductHeading';

/** A ProductHeading for a container that has its own padding. */
export default function ScannedProductRow(headingProps) {
  return (
    <ProductHeading
      {...headingProps}
      isThumbnailOptional
      minTextWidth={136}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
