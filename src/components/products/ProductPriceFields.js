import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectProductStockLevels } from '../../store/selectors/stock';
import { UNITS } from '../../utils/presets';
import { buildPriceUnits, hasPriceUnitChoice } from '../../utils/productForm';
import Card from '../Card';
import CostScope from '../CostScope';
import FieldFrame from '../forms/FieldFrame';
import FieldRow from '../forms/FieldRow';
import MoneyField from '../forms/MoneyField';
import NumberField from '../forms/NumberField';
import SegmentedField from '../forms/SegmentedField';

/** The product form's unit, the prices in `priceNames` and the low-stock threshold. */
export default function ProductPriceFields({ form, productId, priceNames }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const isUnitFixed = useSelector(
    state => selectProductStockLevels(state, productId).length > 0,
  );
  const { unit } = form.values;
  const canChoosePriceUnit = hasPriceUnitChoice(form.values);

  function changeUnit(nextUnit) {
    form.formik.setValues({
      ...form.values,
      ...buildPriceUnits(nextUnit, priceNames),
      unit: nextUnit,
    });
  }

  function buildUnitOptions(keyPrefix) {
    return UNITS.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
  }

  return (
    <Card isPadded>
      <SegmentedField
        name="unit"
        label={t('productForm.unit')}
        options={buildUnitOptions('productForm.units')}
        disabled={isUnitFixed}
        hint={isUnitFixed && t('productForm.unitFixed')}
        onValueChange={changeUnit}
      />
      {priceNames.map(name => (
        <FieldFrame key={name} label={t(`productForm.${name}`)}>
          <FieldRow>
            <CostScope isCost={name === 'purchasePrice'}>
              <MoneyField
                name={name}
                label={t(`productForm.${name}`)}
                isLabelHidden
                unit={!canChoosePriceUnit && unit}
              />
            </CostScope>
            {canChoosePriceUnit && (
              <SegmentedField
                name={`${name}Unit`}
                label={t(`productForm.${name}Unit`)}
                isLabelHidden
                options={buildUnitOptions('productForm.priceUnits')}
              />
            )}
          </FieldRow>
        </FieldFrame>
      ))}
      <NumberField
        name="lowStock"
        label={t('productForm.lowStock')}
        hint={t('productForm.lowStockHint')}
        placeholder="0"
        suffix={formatUnit(unit)}
      />
    </Card>
  );
}
