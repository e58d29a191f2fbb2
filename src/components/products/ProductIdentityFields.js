import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCodeScan } from '../../hooks/useCodeScan';
import { selectCategories } from '../../store/selectors/products';
import Card from '../Card';
import PresetChips from '../forms/PresetChips';
import TextField from '../forms/TextField';
import ScanButton from '../scan/ScanButton';

const MAX_CATEGORY_CHIP_COUNT = 6;

/** The product form's name, codes and category. */
export default function ProductIdentityFields({ form }) {
  const { t } = useTranslation();
  const openScanner = useCodeScan(code => form.setFieldValue('barcode', code));
  const { category } = form.values;
  const categoryPresets = useSelector(selectCategories)
    .filter(value => value.toLowerCase().includes(category.toLowerCase()))
    .slice(0, MAX_CATEGORY_CHIP_COUNT)
    .map(value => ({ value, label: value }));

  return (
    <Card isPadded>
      <TextField
        name="name"
        label={t('productForm.name')}
        onValueChange={name => form.setFieldValue('isNameSuggested', !name)}
      />
      <TextField
        name="sku"
        label={t('productForm.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
        onValueChange={sku => form.setFieldValue('isSkuSuggested', !sku)}
      />
      <TextField
        name="barcode"
        label={t('productForm.barcode')}
        placeholder={t('forms.optional')}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<ScanButton onPress={openScanner} />}
      />
      <TextField
        name="category"
        label={t('productForm.category')}
        placeholder={t('forms.optional')}
      />
      {categoryPresets.length > 0 && (
        <PresetChips
          label={t('productForm.existingCategories')}
          presets={categoryPresets}
          value={category}
          onSelect={({ value }) => form.setFieldValue('category', value)}
        />
      )}
    </Card>
  );
}
