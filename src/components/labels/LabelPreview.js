import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectProductById } from '../../store/selectors/products';
import { radius, spacing, useColors } from '../../theme';
import { isPositive } from '../../utils/decimal';
import { LABEL_FORMATS } from '../../utils/labels';
import AppText from '../AppText';
import QrCode from './QrCode';

const POINTS_PER_MM = 4;
const QR_CODE_SIZE = 19 * POINTS_PER_MM;

// The label has a fixed size on paper, so its text ignores the device's font scale.
function LabelText(textProps) {
  const colors = useColors();
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={{ color: colors.ink }}
      {...textProps}
    />
  );
}

/** A product's label, laid out as the server prints it. */
export default function LabelPreview({ productId, format }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatSize, formatThickness } = useFormat();
  const product = useSelector(state => selectProductById(state, productId));

  const size = formatSize(product);
  const paperStyle = {
    width: LABEL_FORMATS[format].widthMm * POINTS_PER_MM,
    height: LABEL_FORMATS[format].heightMm * POINTS_PER_MM,
    backgroundColor: colors.paper,
    boxShadow: `0 1px 6px ${colors.strongShadow}`,
  };
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.tint.brand }]}>
      <View
        accessible
        role="img"
        aria-label={t('documents.labels.preview', { name: product.name })}
        style={[styles.paper, paperStyle]}
      >
        <LabelText variant="heading" numberOfLines={2}>
          {product.name}
        </LabelText>
        <View style={styles.columns}>
          <View style={styles.attributes}>
            {isPositive(product.thicknessMm) && (
              <LabelText variant="title">
                {formatThickness(product.thicknessMm)}
              </LabelText>
            )}
            {size !== '' && <LabelText variant="bodyBold">{size}</LabelText>}
            <LabelText variant="tab">{product.sku}</LabelText>
          </View>
          <QrCode
            text={product.barcode || product.sku}
            size={QR_CODE_SIZE}
            color={colors.ink}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', paddingVertical: spacing.lg },
  paper: {
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.chip,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  attributes: { flex: 1 },
});
