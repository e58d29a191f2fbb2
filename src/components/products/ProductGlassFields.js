import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { GLASS_TYPES, SHEET_SIZES, THICKNESSES_MM } from '../../utils/presets';
import Card from '../Card';
import FieldFrame from '../forms/FieldFrame';
import FieldRow from '../forms/FieldRow';
import NumberField from '../forms/NumberField';
import NumberInput from '../forms/NumberInput';
import PresetChips from '../forms/PresetChips';
import PresetField from '../forms/PresetField';

/** The product form's glass type, thickness and size. onChange receives the changed values. */
export default function ProductGlassFields({ spec, onChange }) {
  const { t } = useTranslation();
  const { formatGlassType, formatSize } = useFormat();

  function selectSize({ widthMm, heightMm }) {
    onChange({ widthMm: String(widthMm), heightMm: String(heightMm) });
  }

  return (
    <Card isPadded>
      <PresetField
        name="glassType"
        label={t('productForm.glassType')}
        presets={GLASS_TYPES.map(value => ({
          value,
          label: formatGlassType(value),
        }))}
        isOptional
        onValueChange={glassType => onChange({ glassType })}
      />
      <PresetField
        name="thicknessMm"
        label={t('productForm.thickness')}
        presets={THICKNESSES_MM.map(value => ({ value, label: value }))}
        Input={NumberInput}
        suffix="mm"
        onValueChange={thicknessMm => onChange({ thicknessMm })}
      />
      <FieldFrame label={t('productForm.size')}>
        <PresetChips
          label={t('productForm.size')}
          presets={SHEET_SIZES.map(size => ({
            ...size,
            value: formatSize(size),
            label: `${size.widthMm}×${size.heightMm}`,
          }))}
          value={formatSize(spec)}
          onSelect={selectSize}
        />
      </FieldFrame>
      <FieldRow>
        {['widthMm', 'heightMm'].map(name => (
          <NumberField
            key={name}
            name={name}
            label={t(`productForm.${name}`)}
            suffix="mm"
            isInteger
            onValueChange={value => onChange({ [name]: value })}
          />
        ))}
      </FieldRow>
    </Card>
  );
}
