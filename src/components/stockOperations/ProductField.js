import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormField } from '../../hooks/useFormField';
import { selectProductById } from '../../store/selectors/products';
import { spacing } from '../../theme';
import FieldFrame from '../forms/FieldFrame';
import ProductPickerSheet from '../forms/ProductPickerSheet';
import IconBadge from '../IconBadge';
import ListRow from '../ListRow';
import ProductHeading from '../products/ProductHeading';

/** A product id, as a row of an unpadded Card. Other props go to ProductPickerSheet. */
export default function ProductField({
  name,
  label,
  onValueChange,
  ...pickerProps
}) {
  const { t } = useTranslation();
  const field = useFormField(name, onValueChange);
  const product = useSelector(state => selectProductById(state, field.value));
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = {
    label,
    hasChevron: true,
    onPress: () => setIsOpen(true),
    style: styles.row,
  };

  return (
    <FieldFrame
      field={field}
      style={[styles.frame, Boolean(field.error) && styles.invalidFrame]}
    >
      {product ? (
        <ProductHeading
          product={product}
          aria-valuetext={product.name}
          {...rowProps}
        />
      ) : (
        <ListRow
          leading={<IconBadge icon="layers-search-outline" size={48} />}
          title={label}
          titleTone="info"
          subtitle={t('stockOperations.productHint')}
          {...rowProps}
        />
      )}
      <ProductPickerSheet
        isVisible={isOpen}
        title={label}
        canAdd={false}
        onSelect={({ id }) => field.setValue(id)}
        onClose={() => setIsOpen(false)}
        {...pickerProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: spacing.lg },
  invalidFrame: { paddingBottom: spacing.md },
  row: { paddingHorizontal: 0 },
});
